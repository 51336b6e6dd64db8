import {useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectProfile} from '@redux/sessionSlice';

/**
 * For signed-in screens. It keeps the last profile while sign-out unmounts them.
 *
 * @returns {import('@api/schema').Profile}
 */
export const useProfile = () => {
  const lastProfile = useRef(null);
  lastProfile.current = useSelector(selectProfile) ?? lastProfile.current;
  return lastProfile.current;
};
