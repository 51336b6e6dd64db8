import {useEffect, useRef, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';

/** A coarser pin could get work at the site flagged as off-site. */
const MAX_PIN_ACCURACY_M = 100;

/** @returns {Promise<{position?: import('@services/types').Position, failure?: 'denied' | 'imprecise' | 'unavailable'}>} */
const readPosition = async ({permissions, location}) => {
  try {
    if ((await permissions.requestLocation()) !== 'granted') {
      return {failure: 'denied'};
    }
    const fix = await location.getCurrentFix();
    const isPrecise = fix.accuracyM > 0 && fix.accuracyM <= MAX_PIN_ACCURACY_M;
    return isPrecise ? {position: fix} : {failure: 'imprecise'};
  } catch {
    return {failure: 'unavailable'};
  }
};

/** @param {(position: import('@services/types').Position) => void} onLocated */
export const useCurrentPosition = onLocated => {
  const services = useServices();
  const [state, setState] = useState({});

  // A fix can take 15 s, during which the address can be edited.
  const onLocatedRef = useRef(onLocated);
  useEffect(() => {
    onLocatedRef.current = onLocated;
  });

  const locatePhone = async () => {
    setState({isLocating: true});
    const {position, failure} = await readPosition(services);
    setState({failure});
    if (position) {
      onLocatedRef.current(position);
    }
  };

  return {...state, locatePhone};
};
