import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {PLATFORMS, selectPlatform} from '../../../dev/testing/platforms';
import {createMapView} from './createMapView';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const {createElement, useImperativeHandle} = require('react');
  return {
    Camera: function Camera({ref, ...props}) {
      useImperativeHandle(ref, () => ({setCamera: mockSetCamera}));
      return createElement('Camera', props);
    },
    CircleLayer: 'CircleLayer',
    LineLayer: 'LineLayer',
    MapView: 'MapView',
    MarkerView: 'MarkerView',
    ShapeSource: 'ShapeSource',
    StyleURL: {Dark: 'dark-style', Light: 'light-style'},
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
  };
});

const SITE = {lat: 44, lon: -123};
const DEPOT = {lat: 45, lon: -122};
const logger = {logError: jest.fn()};

const getProps = type => screen.UNSAFE_getByType(type).props;

const renderMap = async props => {
  const MapView = createMapView({accessToken: 'pk.token', logger});
  const buildElement = overrides => (
    <MapView fitPositions={[SITE]} {...props} {...overrides} />
  );
  render(buildElement());
  await act(async () => {});
  return overrides => screen.rerender(buildElement(overrides));
};

beforeEach(() => jest.clearAllMocks());

describe.each(PLATFORMS)('map on %s', platform => {
  selectPlatform(platform);

  it('is null without a token', () => {
    expect(createMapView({accessToken: undefined, logger})).toBeNull();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('waits for the token before it turns telemetry off and mounts', async () => {
    let confirmToken;
    setAccessToken.mockReturnValueOnce(
      new Promise(resolve => (confirmToken = resolve)),
    );
    await renderMap({isDark: true});
    expect(setAccessToken).toHaveBeenCalledWith('pk.token');
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();

    await act(async () => confirmToken());

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(getProps('MapView').styleURL).toBe('dark-style');
  });

  it('reports a failure to set the token', async () => {
    const onError = jest.fn();
    setAccessToken.mockRejectedValueOnce(new Error('invalid token'));

    await renderMap({onError});

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports a tile error without its payload', async () => {
    const onError = jest.fn();
    await renderMap({onError});

    getProps('MapView').onMapLoadingError({tileId: '15/5180/11910'});

    expect(onError.mock.calls).toEqual([[]]);
  });

  it('centers one position at street level', async () => {
    await renderMap();

    expect(getProps('Camera').defaultSettings).toMatchObject({
      centerCoordinate: [-123, 44],
      zoomLevel: 15,
    });
  });

  it('frames several positions between the insets', async () => {
    await renderMap({
      fitPositions: [SITE, DEPOT],
      insets: {top: 100, bottom: 200},
    });

    expect(getProps('Camera').defaultSettings).toEqual({
      bounds: {ne: [-122, 45], sw: [-123, 44]},
      padding: {
        paddingTop: 156,
        paddingBottom: 256,
        paddingLeft: 56,
        paddingRight: 56,
      },
    });
  });

  it('moves the camera for a new cameraKey, not for new positions', async () => {
    const updateProps = await renderMap({cameraKey: 'a'});

    updateProps({fitPositions: [DEPOT]});
    expect(mockSetCamera).not.toHaveBeenCalled();

    updateProps({fitPositions: [DEPOT], cameraKey: 'b'});
    expect(mockSetCamera.mock.calls).toEqual([
      [expect.objectContaining({centerCoordinate: [-122, 45]})],
    ]);
  });

  it('keeps the logo and attribution above the bottom inset', async () => {
    await renderMap({insets: {top: 0, bottom: 200}});

    expect(getProps('MapView')).toMatchObject({
      logoPosition: {bottom: 208, left: 8},
      attributionPosition: {bottom: 208, right: 8},
    });
  });

  it('selects a pressed marker', async () => {
    const onSelect = jest.fn();
    await renderMap({
      onSelect,
      markers: [
        {...SITE, id: 'staff-1', anchor: 'bottom', element: <Text>MS</Text>},
      ],
    });

    fireEvent.press(screen.getByRole('button', {name: 'MS'}));

    expect(onSelect).toHaveBeenCalledWith('staff-1');
    expect(getProps('MarkerView')).toMatchObject({
      coordinate: [-123, 44],
      anchor: {x: 0.5, y: 1},
      allowOverlap: true,
    });
  });

  it('selects a pressed dot', async () => {
    const onSelect = jest.fn();
    await renderMap({
      onSelect,
      dots: [{...SITE, id: 'job-1', color: '#34D399'}],
    });
    const {onPress, shape} = getProps('ShapeSource');

    onPress({features: shape.features});

    expect(onSelect).toHaveBeenCalledWith('job-1');
  });

  it('draws a route with longitude first', async () => {
    await renderMap({route: {positions: [SITE, DEPOT], color: '#006EC2'}});

    expect(getProps('ShapeSource').shape).toEqual({
      type: 'LineString',
      coordinates: [
        [-123, 44],
        [-122, 45],
      ],
    });
  });

  it('reports a press on the map as a position', async () => {
    const onPress = jest.fn();
    await renderMap({onPress});

    getProps('MapView').onPress({geometry: {coordinates: [-123, 44]}});

    expect(onPress).toHaveBeenCalledWith({lat: 44, lon: -123});
  });
});
