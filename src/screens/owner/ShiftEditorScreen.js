import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useGetShiftQuery} from '@api/shifts';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import QueryPlaceholder from '@screens/shared/QueryPlaceholder';
import ShiftForm from './shiftEditor/ShiftForm';

/** Params: `userId`, and `shiftId` to correct a shift instead of adding one. */
const ShiftEditorScreen = ({route}) => {
  const {userId, shiftId} = route.params;
  const {t} = useTranslation('shifts');
  const shiftQuery = useGetShiftQuery(shiftId ?? skipToken);
  const title = t(shiftId ? 'editor.correctTitle' : 'editor.addTitle');

  if (shiftId && !shiftQuery.currentData) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <QueryPlaceholder query={shiftQuery} />
      </Screen>
    );
  }
  return (
    <ShiftForm title={title} userId={userId} shift={shiftQuery.currentData} />
  );
};

export default ShiftEditorScreen;
