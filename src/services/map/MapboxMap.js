import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import {useEffect, useRef, useState} from 'react';
import {Pressable} from 'react-native';
import {calculateCameraStop} from './cameraStop';

const NO_INSETS = {top: 0, bottom: 0};
const ORNAMENT_MARGIN = 8;
const CAMERA_ANIMATION_MS = 500;
const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};

const DOT_STYLE = {
  circleColor: ['get', 'color'],
  circleRadius: 8,
  circleStrokeColor: '#FFFFFF',
  circleStrokeWidth: 2,
};
const ROUTE_STYLE = {lineCap: 'round', lineJoin: 'round', lineWidth: 4};

const convertToCoordinate = ({lat, lon}) => [lon, lat];

const buildDotCollection = dots => ({
  type: 'FeatureCollection',
  features: dots.map(dot => ({
    type: 'Feature',
    properties: {id: dot.id, color: dot.color},
    geometry: {type: 'Point', coordinates: convertToCoordinate(dot)},
  })),
});

/**
 * Mount it only after the access token is set.
 *
 * @param {import('../types').MapViewProps} props
 */
const MapboxMap = ({
  fitPositions,
  cameraKey,
  markers = [],
  dots = [],
  route,
  insets = NO_INSETS,
  isDark,
  onSelect,
  onPress,
  onError,
  style,
}) => {
  const cameraRef = useRef(null);
  const framedCameraKey = useRef(cameraKey);
  const [initialStop] = useState(() =>
    calculateCameraStop(fitPositions, insets),
  );

  // Moving pins must not undo the user's pan, so only a new key moves the camera.
  useEffect(() => {
    if (framedCameraKey.current !== cameraKey && fitPositions.length > 0) {
      framedCameraKey.current = cameraKey;
      cameraRef.current.setCamera({
        ...calculateCameraStop(fitPositions, insets),
        animationMode: 'easeTo',
        animationDuration: CAMERA_ANIMATION_MS,
      });
    }
  }, [cameraKey, fitPositions, insets]);

  const handleMapPress = ({geometry}) => {
    const [lon, lat] = geometry.coordinates;
    onPress?.({lat, lon});
  };

  // Mapbox's terms require the logo and the attribution to stay visible.
  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;

  return (
    <MapView
      styleURL={isDark ? StyleURL.Dark : StyleURL.Light}
      logoPosition={{bottom: ornamentBottom, left: ORNAMENT_MARGIN}}
      attributionPosition={{bottom: ornamentBottom, right: ORNAMENT_MARGIN}}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Inside a ScrollView, Android would otherwise take over a pan.
      requestDisallowInterceptTouchEvent
      // A SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      onPress={handleMapPress}
      // The iOS payload holds tile coordinates, so it is not passed on.
      onMapLoadingError={() => onError?.()}
      style={style}>
      <Camera ref={cameraRef} defaultSettings={initialStop} />
      {route?.positions.length > 1 && (
        <ShapeSource
          id="route"
          shape={{
            type: 'LineString',
            coordinates: route.positions.map(convertToCoordinate),
          }}>
          <LineLayer
            id="routeLine"
            style={{...ROUTE_STYLE, lineColor: route.color}}
          />
        </ShapeSource>
      )}
      {dots.length > 0 && (
        <ShapeSource
          id="dots"
          shape={buildDotCollection(dots)}
          onPress={({features}) => onSelect?.(features[0].properties.id)}>
          <CircleLayer id="dotCircles" style={DOT_STYLE} />
        </ShapeSource>
      )}
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={convertToCoordinate(marker)}
          anchor={ANCHORS[marker.anchor]}
          allowOverlap>
          {onSelect ? (
            <Pressable
              accessibilityRole="button"
              onPress={() => onSelect(marker.id)}>
              {marker.element}
            </Pressable>
          ) : (
            marker.element
          )}
        </MarkerView>
      ))}
    </MapView>
  );
};

export default MapboxMap;
