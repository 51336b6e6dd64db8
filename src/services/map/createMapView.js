import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import MapboxMap from './MapboxMap';

/**
 * Configures Mapbox at launch for both roles: telemetry must also be off on
 * staff phones, which hold location permission.
 *
 * @param {{accessToken?: string, logger: import('../types').Logger}} options
 * @returns {import('../types').Services['MapView']}
 */
export const createMapView = ({accessToken, logger}) => {
  if (!accessToken) {
    return null;
  }

  const configureMapbox = async () => {
    try {
      await setAccessToken(accessToken);
      // On Android this constructs a map, which needs the token.
      setTelemetryEnabled(false);
      return true;
    } catch (error) {
      logger.logError('Mapbox configuration failed', error);
      return false;
    }
  };
  const configuration = configureMapbox();

  const MapView = props => {
    const [isConfigured, setIsConfigured] = useState(false);

    const handleConfiguration = useEffectEvent(hasSucceeded => {
      setIsConfigured(hasSucceeded);
      if (!hasSucceeded) {
        props.onError?.();
      }
    });

    useEffect(() => {
      configuration.then(hasSucceeded => handleConfiguration(hasSucceeded));
    }, []);

    return isConfigured ? (
      <MapboxMap {...props} />
    ) : (
      <View style={props.style} />
    );
  };

  return MapView;
};
