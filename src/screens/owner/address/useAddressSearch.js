import {useSearchAddressesQuery} from '@api/geo';
import {useDebouncedValue} from '@hooks/useDebouncedValue';

const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 200;

/** The server needs two letters, so a house number alone is not searched. */
const isSearchable = text =>
  text.length >= MIN_QUERY_LENGTH && text.replace(/[\d\s]/g, '').length >= 2;

/**
 * Searches once typing pauses. Results are cached by text, so a late response
 * for earlier text never replaces a newer one.
 *
 * @param {string} text
 * @returns {{status: 'idle' | 'loading' | 'failed' | 'ready'} & Partial<import('@api/schema').AddressSuggestions>}
 */
export const useAddressSearch = text => {
  const query = text.trim().slice(0, MAX_QUERY_LENGTH);
  const debouncedQuery = useDebouncedValue(query);
  const {data, isError, isFetching} = useSearchAddressesQuery(debouncedQuery, {
    skip: !isSearchable(debouncedQuery),
  });

  if (!isSearchable(query)) {
    return {status: 'idle'};
  }
  if (isError) {
    return {status: 'failed'};
  }
  const isLoading = isFetching || query !== debouncedQuery || !data;
  return {status: isLoading ? 'loading' : 'ready', ...data};
};
