import {useSelector} from 'react-redux';
import {selectIsConnected} from '@redux/connectivitySlice';

/** @returns {boolean} True does not prove that the server is reachable. */
export const useIsConnected = () => useSelector(selectIsConnected);
