import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import type {CheckInStore} from '../../../sync/CheckInStore';
import type {GateLink} from '../../../sync/lan/GateLink';
import type {ScannerGuest} from '../../../db/scan';
import type {Scanning} from '../useScanning';
import {LinkSheet} from './LinkSheet';
import {RecentScansSheet} from './RecentScansSheet';
import {SearchSheet} from './SearchSheet';
import {WalkInSheet} from './WalkInSheet';

export type OpenOverlay =
  | {name: 'search' | 'recent' | 'walkIn' | 'link'}
  | {name: 'confirm'; guest: ScannerGuest}
  | {name: 'undo'; guestId: string};

interface ScannerOverlayProps {
  overlay: OpenOverlay;
  checkIns: CheckInStore;
  link: GateLink;
  scanning: Scanning;
  /** A search then admits nobody, because the checker must first choose a checkpoint. */
  isCheckpointExpired: boolean;
  onChange: (overlay: OpenOverlay | undefined) => void;
}

/** Renders whichever sheet or dialog is open over the scanner. */
export function ScannerOverlay({
  overlay,
  checkIns,
  link,
  scanning,
  isCheckpointExpired,
  onChange,
}: ScannerOverlayProps) {
  const {t} = useTranslation();
  const {checkpoint, processor} = scanning;
  const context = checkpoint.kind;
  const checkpointName = checkIns.list.checkpoints.length > 1 ? checkpoint.name : undefined;
  const closeOverlay = () => onChange(undefined);

  function selectGuest(guest: ScannerGuest) {
    if (isCheckpointExpired) {
      return;
    }
    const decision = processor.decideGuest(guest);
    if (guest.status === 'invited' && decision.kind === 'admissible' && !decision.hasEarlierScan) {
      onChange({name: 'confirm', guest});
    } else {
      scanning.admitGuest(guest);
    }
  }

  switch (overlay.name) {
    case 'search':
      return (
        <SearchSheet
          checkIns={checkIns}
          scanning={scanning}
          caption={checkpointName}
          onSelect={selectGuest}
          onClose={closeOverlay}
        />
      );
    case 'recent':
      return (
        <RecentScansSheet
          checkIns={checkIns}
          scanning={scanning}
          caption={checkpointName}
          onClose={closeOverlay}
        />
      );
    case 'walkIn':
      return (
        <WalkInSheet
          eventId={checkIns.scope.eventId}
          checkpoint={checkpoint}
          onAdded={scanning.admitWalkIn}
          onClose={closeOverlay}
        />
      );
    case 'link':
      return <LinkSheet link={link} onClose={closeOverlay} />;
    case 'undo':
      return (
        <ConfirmDialog
          title={t('scanner.undoCheckIn.title', {context})}
          message={
            checkpointName
              ? t('scanner.undoCheckIn.checkpointMessage', {name: checkpointName})
              : t('scanner.undoCheckIn.message')
          }
          confirmLabel={t('scanner.undo')}
          isDestructive
          onConfirmed={() => scanning.undoCheckIn(overlay.guestId)}
          onClose={closeOverlay}
        />
      );
    case 'confirm':
      return (
        <ConfirmDialog
          title={t('scanner.search.confirmTitle', {context, name: overlay.guest.name})}
          message={t('scanner.search.confirmMessage')}
          confirmLabel={t('scanner.search.confirm', {context})}
          onConfirmed={() => scanning.admitGuest(overlay.guest)}
          onClose={closeOverlay}
        />
      );
  }
}
