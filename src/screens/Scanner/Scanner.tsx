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
import type {StackRoutes} from '../../navigation/types';
import type {SyncedStore} from '../../sync/CheckInSession';
import {CameraBackdrop} from './CameraBackdrop';
import {CameraNotice} from './CameraNotice';
import {CheckpointSelector} from './checkpoints/CheckpointSelector';
import {CheckpointSheet} from './checkpoints/CheckpointSheet';
import {formatProgress} from './checkpoints/checkpointText';
import {useSelectedCheckpoint} from './checkpoints/useSelectedCheckpoint';
import {NewLinkButton} from './NewLinkButton';
import {OrderOverlay} from './orders/OrderOverlay';
import {OrderPanel} from './orders/OrderPanel';
import {useCollecting} from './orders/useCollecting';
import type {OpenOverlay, PanelProps} from './panelProps';
import {PassPanel} from './PassPanel';
import {resultAppearances} from './result/resultAppearance';
import {LinkSheet} from './sheets/LinkSheet';
import {PassOverlay} from './sheets/PassOverlay';
import {getSyncStatus, SyncBanner} from './SyncBanner';
import {useCameraAccess} from './useCameraAccess';
import {useGateLink, useLinkStatusText} from './useGateLink';
import {useScanning} from './useScanning';
import {Viewfinder} from './Viewfinder';

interface ScannerProps extends SyncedStore {
  isVisible: boolean;
  routeParams: StackRoutes['Scanner'];
}

/** The scanner of a device that has the guest list. */
export function Scanner({checkIns, sync, isVisible, routeParams}: ScannerProps) {
  const {t} = useTranslation();
  const {CodeScanner} = useDevice();
  const counts = useStore(checkIns.store);
  const syncError = useStore(
    sync.store,
    state => state.uploadError ?? state.downloadError ?? state.orderDownloadError,
  );
  const isOffline =
    !useIsOnline() || (syncError instanceof ApiError && syncError.isConnectionError);
  const permissions = useEvent(checkIns.scope.eventId).data?.permissions ?? [];
  const link = useGateLink(checkIns);
  const linkStatus = useLinkStatusText(link);
  const camera = useCameraAccess();
  const {checkpoint, isExpired, confirmCheckpoint} = useSelectedCheckpoint(checkIns, routeParams);
  // The checkpoint decides which one of these two is defined.
  const scanning = useScanning(checkIns, link, checkpoint);
  const collecting = useCollecting({checkIns, sync}, link, checkpoint);
  const reader = scanning ?? collecting;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const [isSelectorOpen, setIsSelectorOpen] = useState(false);
  const result = reader?.result;
  const hasCamera = camera.status === 'granted';
  const hasSelector = checkIns.list.hasSeveralCheckpoints;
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
  const panelProps: PanelProps = {
    checkIns,
    permissions,
    hasCamera,
    isOffline,
    onOpen: setOpenOverlay,
    onChooseCheckpoint: confirmCheckpoint,
  };
  const cameraView = hasCamera && (
    <CodeScanner
      isActive={isVisible && !openOverlay && !isChoosingCheckpoint}
      isTorchOn={isTorchOn}
      onCodeRead={code => reader?.readCode(code)}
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
        <CameraNotice
          status={camera.status}
          message={collecting && t('scanner.orders.noCamera')}
          onRetry={camera.requestAccess}
        />
      ) : (
        <Viewfinder color={result ? resultAppearances[result.kind].background : 'textOnDark'} />
      )}
      <NewLinkButton link={link} onStarted={() => setOpenOverlay({name: 'link'})} />
      {scanning && <PassPanel {...panelProps} scanning={scanning} />}
      {collecting && (
        <OrderPanel
          {...panelProps}
          collecting={collecting}
          isStale={isOffline || Boolean(syncError)}
        />
      )}
      {openOverlay?.name === 'link' && <LinkSheet link={link} onClose={closeOverlay} />}
      {openOverlay && scanning && (
        <PassOverlay
          overlay={openOverlay}
          checkIns={checkIns}
          scanning={scanning}
          isCheckpointExpired={isExpired}
          onChange={setOpenOverlay}
        />
      )}
      {openOverlay && collecting && (
        <OrderOverlay
          overlay={openOverlay}
          checkIns={checkIns}
          collecting={collecting}
          onClose={closeOverlay}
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
