import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {View} from 'react-native';
import {
  convertToOffset,
  fitCamera,
  getPositionAt,
  moveCamera,
  zoomCamera,
} from './mapCamera';
import TownLayer, {MAP_PALETTES} from './TownLayer';

const DRAG_THRESHOLD_PX = 4;
const ZOOM_PER_WHEEL_PX = 0.002;

const getEventOffset = ({clientX, clientY, currentTarget}) => {
  const {left, top, width, height} = currentTarget.getBoundingClientRect();
  return {x: clientX - left - width / 2, y: clientY - top - height / 2};
};

const useMapGestures = ({camera, setCamera, onPress}) => {
  const dragRef = useRef(null);
  return {
    onPointerDown: ({clientX, clientY}) => {
      dragRef.current = {clientX, clientY, camera, hasMoved: false};
    },
    onPointerMove: ({clientX, clientY, buttons}) => {
      const drag = dragRef.current;
      if (drag && buttons > 0) {
        const offset = {x: drag.clientX - clientX, y: drag.clientY - clientY};
        drag.hasMoved ||= Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD_PX;
        setCamera(moveCamera(drag.camera, offset));
      }
    },
    onClick: event => {
      if (!dragRef.current?.hasMoved) {
        onPress?.(getPositionAt(camera, getEventOffset(event)));
      }
    },
    onWheel: event => {
      const factor = Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PX);
      setCamera(zoomCamera(camera, factor, getEventOffset(event)));
    },
  };
};

const MapContent = ({camera, size, palette, hasMapTiles, ...props}) => {
  const {markers = [], dots = [], route, onSelect} = props;
  const getPinProps = id => ({
    'data-testid': `map-pin-${id}`,
    onClick: event => {
      event.stopPropagation();
      onSelect?.(id);
    },
  });

  return (
    <>
      <svg
        aria-hidden
        style={fillStyle}
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}>
        {hasMapTiles && <TownLayer camera={camera} palette={palette} />}
        {route && (
          <polyline
            data-testid="map-route"
            points={route.positions
              .map(position => convertToOffset(camera, position))
              .map(({x, y}) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={route.color}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {dots.map(dot => {
          const {x, y} = convertToOffset(camera, dot);
          return (
            <circle
              key={dot.id}
              cx={x}
              cy={y}
              r={7}
              fill={dot.color}
              stroke="#FFFFFF"
              strokeWidth={2}
              {...getPinProps(dot.id)}
            />
          );
        })}
      </svg>
      {markers.map(marker => {
        const {x, y} = convertToOffset(camera, marker);
        return (
          <div
            key={marker.id}
            {...getPinProps(marker.id)}
            style={{
              position: 'absolute',
              left: size.width / 2 + x,
              top: size.height / 2 + y,
              width: 'max-content',
              translate:
                marker.anchor === 'bottom' ? '-50% -100%' : '-50% -50%',
            }}>
            {marker.element}
          </div>
        );
      })}
    </>
  );
};

/** The map draws the demo town. Drag to pan and scroll to zoom. */
export const createMapView = settings => {
  /** @param {import('@services/types').MapViewProps} props */
  const MapView = props => {
    const {fitPositions, cameraKey, insets, isDark, onPress, onError} = props;
    const {hasMapTiles} = useSyncExternalStore(
      settings.subscribe,
      settings.getValue,
    );
    const [size, setSize] = useState(null);
    const [camera, setCamera] = useState(null);
    const gestures = useMapGestures({camera, setCamera, onPress});
    const palette = MAP_PALETTES[isDark ? 'dark' : 'light'];

    const framePositions = useEffectEvent(() =>
      setCamera(size && fitCamera(fitPositions, size, insets)),
    );
    useEffect(() => framePositions(), [cameraKey, size?.width]);

    const reportError = useEffectEvent(() => onError?.());
    useEffect(() => {
      if (!hasMapTiles) {
        reportError();
      }
    }, [hasMapTiles]);

    // A screen that is not focused has a width of 0.
    const handleLayout = ({nativeEvent: {layout}}) =>
      layout.width > 0 && setSize(layout);

    return (
      <View
        testID="map-view"
        onLayout={handleLayout}
        style={[
          props.style,
          {overflow: 'hidden', backgroundColor: palette.land},
        ]}>
        {camera && (
          <div style={fillStyle} {...gestures}>
            <MapContent {...props} {...{camera, size, palette, hasMapTiles}} />
          </div>
        )}
      </View>
    );
  };
  return MapView;
};

const fillStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  touchAction: 'none',
  userSelect: 'none',
};
