import {createRoot} from 'react-dom/client';
import App from '../../src/App';
import {createControls} from './controls';
import {createDeviceSettings} from './deviceSettings';
import {createBrowserServices} from './services';
import './phone.css';

const deviceName =
  new URLSearchParams(location.search).get('device') ?? 'default';
const settings = createDeviceSettings(deviceName);
const services = await createBrowserServices({deviceName, settings});

window.fieldsealPreview = createControls({services, settings});

createRoot(document.getElementById('root')).render(<App services={services} />);
