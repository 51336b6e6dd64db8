import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {getErrorMessage} from '@api/errorMessages';
import {useGetLiveMapQuery} from '@api/shifts';
import IconButton from '@components/buttons/IconButton';
import Banner from '@components/feedback/Banner';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import PullToRefresh from '@components/lists/PullToRefresh';
import {findCurrentJob} from '@domain/liveMap';
import {useIsConnected} from '@hooks/useIsConnected';
import {useNow} from '@hooks/useNow';
import {useServices} from '@providers/ServicesProvider';
import MapControls, {CONTROLS_HEIGHT} from './liveMap/MapControls';
import MapSheet from './liveMap/MapSheet';
import PinList from './liveMap/PinList';
import PinMap from './liveMap/PinMap';
import PinSheet from './liveMap/PinSheet';

/** Keeps the map current on a network that blocks WebSockets, and past midnight. */
const POLLING_INTERVAL_MS = 60_000;
const COLLAPSED_SHEET_FRACTION = 0.3;
const PIN_SHEET_FRACTION = 0.52;
const EMPTY_MAP = {staff: [], jobs: []};

const findSelection = ({staff, jobs}, id) => {
  const member = staff.find(({userId}) => userId === id);
  const job = member ? findCurrentJob(jobs, id) : jobs.find(it => it.id === id);
  return member || job ? {member, job} : null;
};

const LiveMapScreen = ({navigation}) => {
  const {t} = useTranslation('map');
  const {MapView} = useServices();
  const {top} = useSafeAreaInsets();
  const frameHeight = useSafeAreaFrame().height;
  const isConnected = useIsConnected();
  const now = useNow(10_000);
  const query = useGetLiveMapQuery(undefined, {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
  });
  const listSheetRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const [focus, setFocus] = useState({pinId: null, requestCount: 0});
  const [tiles, setTiles] = useState({hasFailed: false, attemptCount: 0});
  const liveMap = query.data ?? EMPTY_MAP;
  const selection = findSelection(liveMap, selectedId);
  const sheetHeight =
    frameHeight * (selection ? PIN_SHEET_FRACTION : COLLAPSED_SHEET_FRACTION);

  const clearSelection = useCallback(() => setSelectedId(null), []);
  const openSettings = () => navigation.navigate('Settings');
  const focusPin = pinId => {
    setSelectedId(pinId);
    setFocus({pinId, requestCount: focus.requestCount + 1});
  };
  const openList = () =>
    selection ? clearSelection() : listSheetRef.current.expand();
  const reloadTiles = () =>
    setTiles({hasFailed: false, attemptCount: tiles.attemptCount + 1});

  const renderNotice = () => {
    const retry = {tone: 'warning', actionLabel: t('common:actions.retry')};
    if (query.data && !isConnected) {
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('offline')}
        />
      );
    }
    if (query.error && !query.isFetching) {
      const message = getErrorMessage(query.error);
      return <Banner {...retry} message={message} onAction={query.refetch} />;
    }
    if (tiles.hasFailed) {
      return (
        <Banner {...retry} message={t('tilesFailed')} onAction={reloadTiles} />
      );
    }
    return MapView ? null : <Banner message={t('noMap')} />;
  };

  const listProps = {query, now, notice: renderNotice(), onSelect: focusPin};

  return (
    <Screen isFullBleed={Boolean(MapView)}>
      {MapView ? (
        <>
          <PinMap
            key={tiles.attemptCount}
            liveMap={liveMap}
            now={now}
            selectedId={selectedId}
            focus={focus}
            insets={{top: top + CONTROLS_HEIGHT, bottom: sheetHeight}}
            onSelect={focusPin}
            onPress={clearSelection}
            onError={() =>
              !tiles.hasFailed && setTiles({...tiles, hasFailed: true})
            }
          />
          <MapControls
            liveMap={query.data}
            onOpenList={openList}
            onShowAll={() => focusPin(null)}
            onOpenSettings={openSettings}
          />
          {!selection && (
            <MapSheet
              ref={listSheetRef}
              animateOnMount={false}
              snapPoints={[sheetHeight, '100%']}
              enableDynamicSizing={false}>
              <PinList List={BottomSheetFlatList} {...listProps} />
            </MapSheet>
          )}
        </>
      ) : (
        <>
          <ScreenHeader variant="tab" title={t('common:tabs.LiveMap')}>
            <IconButton
              icon="cog-outline"
              label={t('common:actions.settings')}
              onPress={openSettings}
            />
          </ScreenHeader>
          <PinList
            List={FlatList}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            {...listProps}
          />
        </>
      )}
      {selection && (
        <PinSheet {...selection} now={now} onClose={clearSelection} />
      )}
    </Screen>
  );
};

export default LiveMapScreen;
