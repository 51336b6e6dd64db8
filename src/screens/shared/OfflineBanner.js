import OfflineStrip from '@components/feedback/OfflineBanner';
import {useIsConnected} from '@hooks/useIsConnected';

const OfflineBanner = () => <OfflineStrip isOffline={!useIsConnected()} />;

export default OfflineBanner;
