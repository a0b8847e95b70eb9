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
import {CameraBackdrop} from './CameraBackdrop';
import {CameraNotice} from './CameraNotice';
import {CheckpointSelector} from './checkpoints/CheckpointSelector';
import {CheckpointSheet} from './checkpoints/CheckpointSheet';
import {formatProgress} from './checkpoints/checkpointText';
import {useSelectedCheckpoint} from './checkpoints/useSelectedCheckpoint';
import {NewLinkButton} from './NewLinkButton';
import {resultAppearances} from './result/resultAppearance';
import {ResultPanel} from './result/ResultPanel';
import {ScannerOverlay, type OpenOverlay} from './sheets/ScannerOverlay';
import {getSyncStatus, SyncBanner} from './SyncBanner';
import {ToolPanel} from './ToolPanel';
import {useCameraAccess} from './useCameraAccess';
import {useGateLink, useLinkStatusText} from './useGateLink';
import {useScanning} from './useScanning';
import {Viewfinder} from './Viewfinder';

interface ScannerProps extends SyncedStore {
  isVisible: boolean;
  presetCheckpointId?: string;
}

/** The scanner of a device that has the guest list. */
export function Scanner({checkIns, sync, isVisible, presetCheckpointId}: ScannerProps) {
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
  const linkStatus = useLinkStatusText(link);
  const camera = useCameraAccess();
  const {checkpoint, isExpired, confirmCheckpoint} = useSelectedCheckpoint(
    checkIns,
    presetCheckpointId,
  );
  const scanning = useScanning(checkIns, link, checkpoint);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const [isSelectorOpen, setIsSelectorOpen] = useState(false);
  const {result} = scanning;
  const hasCamera = camera.status === 'granted';
  const hasSelector = checkIns.list.checkpoints.length > 1;
  const isChoosingCheckpoint = (isSelectorOpen || isExpired) && isVisible && !openOverlay;
  const syncStatus = getSyncStatus(counts, {isOffline, hasSyncFailed: Boolean(syncError)});
  // Beside a selector, a status that needs no attention leaves its space to the viewfinder.
  const isStatusInHeader =
    hasSelector && !linkStatus && (syncStatus === 'synced' || syncStatus === 'syncing');

  function closeSelector() {
    setIsSelectorOpen(false);
    confirmCheckpoint();
  }

  const statusCaption = isStatusInHeader ? t(`scanner.header.${syncStatus}`) : undefined;
  const torchAction: IconButtonProps = {
    icon: Flashlight,
    label: isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn'),
    variant: isTorchOn ? 'primary' : 'onDark',
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  const cameraView = hasCamera && (
    <CodeScanner
      isActive={isVisible && !openOverlay && !isChoosingCheckpoint}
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
          title={t(hasSelector ? 'scanner.header.title' : 'scanner.title')}
          caption={hasSelector ? statusCaption : formatProgress(checkIns, checkpoint, 'header')}
          actions={hasCamera ? [torchAction] : []}
          isOnDark
        />
      }>
      {hasSelector && (
        <CheckpointSelector
          checkIns={checkIns}
          checkpoint={checkpoint}
          onPress={() => setIsSelectorOpen(true)}
        />
      )}
      {!isStatusInHeader && (
        <SyncBanner status={syncStatus} counts={counts} linkStatus={linkStatus} />
      )}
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
        <ToolPanel
          eventId={checkIns.scope.eventId}
          checkpoint={checkpoint}
          hasCamera={hasCamera}
          onOpen={setOpenOverlay}
        />
      )}
      {openOverlay && (
        <ScannerOverlay
          overlay={openOverlay}
          checkIns={checkIns}
          link={link}
          scanning={scanning}
          isCheckpointExpired={isExpired}
          onChange={setOpenOverlay}
        />
      )}
      {isChoosingCheckpoint && (
        <CheckpointSheet
          checkIns={checkIns}
          expiredCheckpoint={isExpired ? checkpoint : undefined}
          onChoose={confirmCheckpoint}
          onClose={closeSelector}
        />
      )}
    </Screen>
  );
}
