import {AppRegistry} from 'react-native';
import {registerApp} from '../../src/registerApp';
import {createControls} from './controls';
import {createDeviceSettings} from './deviceSettings';
import {createBrowserServices} from './services';
import './phone.css';

const deviceName =
  new URLSearchParams(location.search).get('device') ?? 'default';
const settings = createDeviceSettings(deviceName);
const services = await createBrowserServices({deviceName, settings});

window.fieldsealPreview = createControls({services, settings});

registerApp(services);
AppRegistry.runApplication('Fieldseal', {
  rootTag: document.getElementById('root'),
});
