import {DEMO_CUSTOMERS} from '../demo/customers';
import {SCENE_NAMES} from '../demo/scenes/index';
import {findAddress, moveNorth} from '../demo/town';

const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'];

const SITES = Object.values(DEMO_CUSTOMERS).map(({streetAddress}) => {
  const {lat, lon} = findAddress(streetAddress);
  return {streetAddress, lat, lon};
});

const ActivityList = ({activity}) => (
  <ul>
    {activity.shiftService && (
      <li>Notification: {activity.shiftService.title}</li>
    )}
    {activity.shownNotifications.map(({title, body}, index) => (
      <li key={index}>
        Notification: {title}. {body}
      </li>
    ))}
    {activity.sharedFiles.map(({uri, title}, index) => (
      <li key={index}>
        Shared:{' '}
        <a href={uri} download={title}>
          {title}
        </a>
      </li>
    ))}
    {activity.sharedTexts.map(({message}, index) => (
      <li key={index}>Shared: {message}</li>
    ))}
    {activity.openedUrls.map((url, index) => (
      <li key={index}>Opened: {url}</li>
    ))}
  </ul>
);

const ControlPanel = ({
  settings,
  activity,
  onChange,
  onPickImage,
  onRestart,
}) => {
  const renderCheckbox = (label, name) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={settings[name]}
        onChange={event => onChange({[name]: event.target.checked})}
      />
    </label>
  );

  const renderSelect = (label, name, options) => (
    <label>
      {label}
      <select
        value={settings[name]}
        onChange={event =>
          onChange({[name]: options[event.target.selectedIndex]})
        }>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );

  const siteIndex = SITES.findIndex(
    ({lat, lon}) => lat === settings.lat && lon === settings.lon,
  );
  const handleSelectSite = event => {
    const {lat, lon} = SITES[event.target.value];
    onChange({lat, lon});
  };

  return (
    <>
      <fieldset>
        <legend>Location</legend>
        <label>
          Position
          <select value={siteIndex} onChange={handleSelectSite}>
            <option value={-1} disabled>
              {settings.lat.toFixed(5)}, {settings.lon.toFixed(5)}
            </option>
            {SITES.map(({streetAddress}, index) => (
              <option key={streetAddress} value={index}>
                {streetAddress}
              </option>
            ))}
          </select>
        </label>
        {renderSelect('Accuracy (m)', 'accuracyM', [6, 25, 50, 51, 120])}
        {renderCheckbox('GPS signal', 'hasGpsSignal')}
        {renderCheckbox('Mock location', 'isMocked')}
        <button onClick={() => onChange(moveNorth(settings, 500))}>
          Move 500 m north
        </button>
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {renderSelect('Camera', 'cameraPermission', PERMISSION_STATUSES)}
        {renderSelect(
          'Microphone',
          'microphonePermission',
          PERMISSION_STATUSES,
        )}
        {renderSelect('Location', 'locationPermission', [
          ...PERMISSION_STATUSES,
          'approximate',
          'disabled',
        ])}
        {renderSelect('Answer to prompts', 'promptResult', PERMISSION_STATUSES)}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {renderCheckbox('Online', 'isConnected')}
        {renderCheckbox('Map tiles', 'hasMapTiles')}
        {renderSelect('Language', 'language', ['en-US', 'es-US'])}
        {renderSelect('Camera scene', 'scene', SCENE_NAMES)}
        <label>
          File picker returns
          <input
            type="file"
            accept="image/*"
            onChange={({target: {files}}) => files[0] && onPickImage(files[0])}
          />
        </label>
        <button onClick={onRestart}>Restart app</button>
      </fieldset>
      <fieldset>
        <legend>Shares, links and notifications</legend>
        <ActivityList activity={activity} />
      </fieldset>
    </>
  );
};

export default ControlPanel;
