import {useNavigation} from '@react-navigation/native';
import {canShareLocation} from '@domain/locationFix';
import {useServices} from '@providers/ServicesProvider';
import {useFieldActions} from './useFieldActions';
import {useProfile} from './useProfile';

/** Starts a shift, and `job` with it if one is given. A job needs only `id` and `title`. */
export const useShiftStart = () => {
  const navigation = useNavigation();
  const {keyValueStorage, logger, permissions} = useServices();
  const {startShift, startJob} = useFieldActions();
  const disclosureKey = `disclosure:${useProfile().user.id}`;

  const logError = error => logger.logError('preparing a shift failed', error);

  const startShiftAndJob = async job =>
    (await startShift()) && (!job || startJob(job));

  const isSharingAgreed = async () =>
    (await keyValueStorage.getItem(disclosureKey)) !== null &&
    canShareLocation(await permissions.checkLocation());

  return {
    /** Opens the disclosure instead, before the user's first shift or without location access. */
    requestShiftStart: async job => {
      if (await isSharingAgreed().catch(logError)) {
        await startShiftAndJob(job);
      } else {
        navigation.navigate(
          'LocationDisclosure',
          job && {job: {id: job.id, title: job.title}},
        );
      }
    },

    /** Call it once location is permitted. Resolves to true if the shift started. */
    acceptDisclosure: async job => {
      await keyValueStorage
        .setItem(disclosureKey, new Date().toISOString())
        .catch(logError);
      await permissions.requestNotifications().catch(logError);
      return startShiftAndJob(job);
    },
  };
};
