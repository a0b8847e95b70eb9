import Flashlight from 'lucide-react-native/icons/flashlight';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useIsOnline} from '../../api/connectivity';
import {ApiError} from '../../api/errors';
import {useEvent} from '../../api/events';
import {Header} from '../../components/layout/Header';
import type {IconButtonProps} from '../../components/buttons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {colors} from '../../constants/colors';
import {useDevice} from '../../context/services';
import type {SyncedStore} from '../../sync/CheckInSession';
import {formatCount} from '../../utils/text';
import {CameraBackdrop} from './CameraBackdrop';
import {CameraNotice} from './CameraNotice';
import {NewLinkButton} from './NewLinkButton';
import {resultAppearances} from './result/resultAppearance';
import {ResultPanel} from './result/ResultPanel';
import {ScannerOverlay, type OpenOverlay} from './sheets/ScannerOverlay';
import {SyncBanner} from './SyncBanner';
import {ToolPanel} from './ToolPanel';
import {useCameraAccess} from './useCameraAccess';
import {useGateLink} from './useGateLink';
import {useScanning} from './useScanning';
import {Viewfinder} from './Viewfinder';

/** The scanner of a device that has the guest list. */
export function Scanner({checkIns, sync, isVisible}: SyncedStore & {isVisible: boolean}) {
  const {t} = useTranslation();
  const {CodeScanner} = useDevice();
  const counts = useStore(checkIns.store);
  const syncError = useStore(sync.store, state => state.uploadError ?? state.downloadError);
  const isOffline =
    !useIsOnline() || (syncError instanceof ApiError && syncError.isConnectionError);
  const canUndoAnyScan = useEvent(checkIns.scope.eventId).data?.permissions.includes(
    'manage_guests',
  );
  const link = useGateLink(checkIns);
  const camera = useCameraAccess();
  const scanning = useScanning(checkIns, link);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const {result} = scanning;
  const hasCamera = camera.status === 'granted';

  const progress = t('scanner.progress', {
    checkedInCount: formatCount(counts.checkedInCount),
    expectedCount: formatCount(counts.expectedCount),
  });
  const torchAction: IconButtonProps = {
    icon: Flashlight,
    label: isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn'),
    variant: isTorchOn ? 'primary' : 'onDark',
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  const cameraView = hasCamera && (
    <CodeScanner
      isActive={isVisible && !openOverlay}
      isTorchOn={isTorchOn}
      onCodeRead={scanning.readCode}
      onUnavailable={camera.reportUnavailable}
    />
  );

  return (
    <Screen
      darkBackground={colors.surfaceDark}
      backdrop={<CameraBackdrop>{cameraView}</CameraBackdrop>}
      header={
        <Header
          title={t('scanner.title')}
          caption={progress}
          actions={hasCamera ? [torchAction] : []}
          isOnDark
        />
      }>
      <SyncBanner
        isOffline={isOffline}
        hasSyncFailed={Boolean(syncError)}
        counts={counts}
        link={link}
      />
      {camera.status === 'denied' || camera.status === 'unavailable' ? (
        <CameraNotice status={camera.status} onRetry={camera.requestAccess} />
      ) : (
        <Viewfinder color={result ? resultAppearances[result.kind].background : 'textOnDark'} />
      )}
      <NewLinkButton link={link} onStarted={() => setOpenOverlay({name: 'link'})} />
      {result ? (
        <ResultPanel
          key={scanning.resultCount}
          result={result}
          scanning={scanning}
          isOffline={isOffline}
          hasCamera={hasCamera}
          onUndoCheckIn={
            canUndoAnyScan ? guestId => setOpenOverlay({name: 'undo', guestId}) : undefined
          }
          onSearch={() => setOpenOverlay({name: 'search'})}
        />
      ) : (
        <ToolPanel eventId={checkIns.scope.eventId} hasCamera={hasCamera} onOpen={setOpenOverlay} />
      )}
      {openOverlay && (
        <ScannerOverlay
          overlay={openOverlay}
          checkIns={checkIns}
          link={link}
          scanning={scanning}
          onChange={setOpenOverlay}
        />
      )}
    </Screen>
  );
}
