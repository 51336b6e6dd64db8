import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useGetReverseAddressQuery} from '@api/geo';
import {calculateDistance} from '@domain/distance';
import {useIsConnected} from '@hooks/useIsConnected';

/** Moving this far starts a new lookup. */
const LOOKUP_DISTANCE_M = 10;

/** The previous address covers the wait for the next one within this distance. */
const MAX_REUSE_DISTANCE_M = 25;

/** Also retries a failed lookup. */
const POLLING_INTERVAL_MS = 15000;

/**
 * @param {import('@services/types').LocationFix | null} fix A usable fix.
 * @returns {string | null} Null while offline, before the lookup ends, or with no address nearby.
 */
export const useStampAddress = fix => {
  const isConnected = useIsConnected();
  const [position, setPosition] = useState(null);
  if (
    fix &&
    (!position || calculateDistance(position, fix) > LOOKUP_DISTANCE_M)
  ) {
    setPosition({lat: fix.lat, lon: fix.lon});
  }
  const {data: lookup} = useGetReverseAddressQuery(
    isConnected && position ? position : skipToken,
    {pollingInterval: POLLING_INTERVAL_MS},
  );

  const isCurrent =
    isConnected &&
    fix &&
    lookup &&
    calculateDistance(lookup, fix) <= MAX_REUSE_DISTANCE_M;
  return isCurrent ? lookup.address : null;
};
