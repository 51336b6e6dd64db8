/** The entry point of debug builds on a phone: the native services with the fake Billing. */
import 'react-native-get-random-values';
import {FIELDSEAL_API_PORT, FIELDSEAL_API_URL} from '@env';
import {Platform} from 'react-native';
import {createNativeServices} from '@services/createNativeServices';
import {registerApp} from '../src/registerApp';
import {createFakeBilling} from './fakes/billing';

/** The Android emulator reaches its host's loopback interface at 10.0.2.2. */
const host = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

registerApp({
  ...createNativeServices({
    apiUrl: FIELDSEAL_API_URL ?? `http://${host}:${FIELDSEAL_API_PORT ?? 3000}`,
  }),
  createBilling: createFakeBilling,
});
