import axios from 'axios';
import {useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../demo/logins';
import ControlPanel from './ControlPanel';
import {createLocalStorageMap} from './persistence';
import './workbench.css';

const POLL_INTERVAL_MS = 500;
const BLANK_DEVICE_NAME = 'default';

const signInDevice = async deviceName => {
  const {email, password} = DEMO_LOGINS[deviceName];
  const {data} = await axios.post(`${import.meta.env.API_URL}/auth/login`, {
    email,
    password,
  });
  createLocalStorageMap(deviceName).set('tokens', {
    accessToken: data.accessToken,
    refreshToken: data.refreshToken,
  });
};

const Workbench = () => {
  const frameRef = useRef(null);
  const [deviceName, setDeviceName] = useState(
    sessionStorage.getItem('deviceName') ?? BLANK_DEVICE_NAME,
  );
  const [snapshot, setSnapshot] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const getControls = () => frameRef.current.contentWindow.fieldsealPreview;
  const restartApp = () => frameRef.current.contentWindow.location.reload();
  const readSnapshot = () => {
    const controls = getControls();
    if (controls) {
      setSnapshot({
        settings: controls.getSettings(),
        activity: controls.getActivity(),
      });
    }
  };

  useEffect(() => {
    const timer = setInterval(readSnapshot, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  const handleSelectDevice = async name => {
    try {
      if (name !== BLANK_DEVICE_NAME) {
        await signInDevice(name);
      }
      sessionStorage.setItem('deviceName', name);
      setErrorMessage(null);
      setDeviceName(name);
      if (name === deviceName) {
        restartApp();
      }
    } catch (error) {
      setErrorMessage(`Sign-in failed: ${error.message}`);
    }
  };

  const handleChange = changes => {
    getControls().updateSettings(changes);
    readSnapshot();
    if (changes.language) {
      restartApp();
    }
  };

  const handlePickImage = async file =>
    getControls().setPickedImage({
      name: file.name,
      type: file.type,
      bytes: new Uint8Array(await file.arrayBuffer()),
    });

  const renderDeviceButton = (name, label) => (
    <button
      key={name}
      aria-pressed={name === deviceName}
      onClick={() => handleSelectDevice(name)}>
      {label}
    </button>
  );

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Fieldseal"
        src={`?frame=none&device=${deviceName}`}
      />
      <aside>
        <h1>Fieldseal preview</h1>
        <fieldset>
          <legend>Demo logins</legend>
          <div className="buttons">
            {Object.entries(DEMO_LOGINS).map(([name, login]) =>
              renderDeviceButton(
                name,
                name === 'owner' ? `${login.name} (owner)` : login.name,
              ),
            )}
            {renderDeviceButton(BLANK_DEVICE_NAME, 'Your own account')}
          </div>
          <p>
            Each button opens a separate phone. To sign in by hand, use{' '}
            {DEMO_LOGINS.owner.email} and {DEMO_PASSWORD}.
          </p>
          {errorMessage && <p role="alert">{errorMessage}</p>}
        </fieldset>
        {snapshot && (
          <ControlPanel
            {...snapshot}
            onChange={handleChange}
            onPickImage={handlePickImage}
            onRestart={restartApp}
          />
        )}
      </aside>
    </main>
  );
};

createRoot(document.getElementById('root')).render(<Workbench />);
