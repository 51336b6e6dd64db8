/**
 * Each view carries its props, so a test reads them and calls the callbacks:
 * `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`.
 */
import {Pressable, View} from 'react-native';

/** @param {import('@services/types').MapViewProps} props */
export const FakeMapView = props => (
  <View testID="map-view" {...props}>
    {[...(props.dots ?? []), ...(props.markers ?? [])].map(({id, element}) => (
      <Pressable
        key={id}
        testID={`map-pin-${id}`}
        onPress={() => props.onSelect?.(id)}>
        {element}
      </Pressable>
    ))}
  </View>
);

export const FakePdfView = props => <View testID="pdf-view" {...props} />;

export const FakeVideoPlayer = props => (
  <View testID="video-player" {...props} />
);

export const FakeDateTimePicker = props => (
  <View testID="date-time-picker" {...props} />
);
