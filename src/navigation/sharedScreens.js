import ChangePasswordScreen from '@screens/shared/ChangePasswordScreen';
import CompareScreen from '@screens/shared/CompareScreen';
import DeleteAccountScreen from '@screens/shared/DeleteAccountScreen';
import MediaItemScreen from '@screens/shared/MediaItemScreen';
import ProfileScreen from '@screens/shared/ProfileScreen';
import ShiftDetailScreen from '@screens/shared/ShiftDetailScreen';
import UploadsScreen from '@screens/shared/UploadsScreen';

/** Stack routes that both roles have. */
export const SHARED_SCREENS = {
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  MediaItem: MediaItemScreen,
  Compare: CompareScreen,
  ShiftDetail: ShiftDetailScreen,
  Uploads: UploadsScreen,
};
