import 'react-native-get-random-values';
import {FIELDSEAL_API_URL} from '@env';
import {createNativeServices} from '@services/createNativeServices';
import {registerApp} from './src/registerApp';

registerApp(createNativeServices({apiUrl: FIELDSEAL_API_URL}));
