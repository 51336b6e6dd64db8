import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {JOB_STATUS_APPEARANCES} from '@components/jobs/jobStatuses';
import JobPin from '@components/maps/JobPin';
import StaffPin from '@components/maps/StaffPin';
import {calculateAgeMinutes} from '@domain/liveMap';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@theme/index';

/** With more jobs than this they become dots, because each marker is a native view. */
const MAX_JOB_MARKER_COUNT = 40;

const MemoizedStaffPin = memo(StaffPin);

const useJobPins = (jobs, selectedId) => {
  const {t} = useTranslation();
  const {tones} = useTheme();

  return useMemo(() => {
    const pins = {markers: [], dots: []};
    jobs.forEach(({id, title, status, siteLat, siteLon}) => {
      const pin = {id, lat: siteLat, lon: siteLon};
      const isSelected = id === selectedId;
      if (isSelected || jobs.length <= MAX_JOB_MARKER_COUNT) {
        const label = `${title}, ${t(`jobStatus.${status}`)}`;
        const element = (
          <JobPin status={status} label={label} isSelected={isSelected} />
        );
        pins.markers.push({...pin, anchor: 'bottom', element});
      } else {
        const color = tones[JOB_STATUS_APPEARANCES[status].tone].fill;
        pins.dots.push({...pin, color});
      }
    });
    return pins;
  }, [jobs, selectedId, t, tones]);
};

/**
 * Other props reach `MapView`.
 *
 * @param {object} props
 * @param {import('@api/schema').LiveMap} props.liveMap
 * @param {Date} props.now
 * @param {string | null} props.selectedId
 * @param {{pinId: string | null, requestCount: number}} props.focus The camera frames this pin, or all, whenever the count changes.
 */
const PinMap = ({liveMap, now, selectedId, focus, ...props}) => {
  const {MapView} = useServices();
  const {isDark} = useTheme();
  const jobPins = useJobPins(liveMap.jobs, selectedId);
  const staffMarkers = liveMap.staff
    .filter(({position}) => position)
    .map(({userId, name, position}) => ({
      id: userId,
      lat: position.lat,
      lon: position.lon,
      anchor: 'center',
      element: (
        <MemoizedStaffPin
          id={userId}
          name={name}
          ageMinutes={calculateAgeMinutes(position, now)}
          isSelected={userId === selectedId}
        />
      ),
    }));
  const markers = [...jobPins.markers, ...staffMarkers];
  const pins = [...markers, ...jobPins.dots];
  const focusedPin = pins.find(({id}) => id === focus.pinId);
  // The first pin of each kind may lie outside the frame, so it moves the camera too.
  const cameraKey = [
    focus.requestCount,
    staffMarkers.length > 0,
    liveMap.jobs.length > 0,
  ].join();

  return (
    <MapView
      fitPositions={focusedPin ? [focusedPin] : pins}
      cameraKey={cameraKey}
      markers={markers}
      dots={jobPins.dots}
      isDark={isDark}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
};

export default PinMap;
