import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {searchGuests} from '../../../sync/guestSearch';
import {getScannedId, type ScannerGuest} from '../../../db/scan';
import {formatScanDetails} from '../guestText';
import type {OpenOverlay} from '../panelProps';
import type {Scanning} from '../useScanning';
import {GuestMatchRow} from './GuestMatchRow';
import {RecentScansSheet} from './RecentScansSheet';
import {SearchSheet} from './SearchSheet';
import {WalkInSheet} from './WalkInSheet';

interface PassOverlayProps {
  overlay: OpenOverlay;
  checkIns: CheckInStore;
  scanning: Scanning;
  /** A search then admits nobody, because the checker must first choose a checkpoint. */
  isCheckpointExpired: boolean;
  onChange: (overlay: OpenOverlay | undefined) => void;
}

/** Renders the open sheet or dialog of a checkpoint that scans passes. */
export function PassOverlay({
  overlay,
  checkIns,
  scanning,
  isCheckpointExpired,
  onChange,
}: PassOverlayProps) {
  const {t} = useTranslation();
  const {checkpoint, processor} = scanning;
  const context = checkpoint.kind;
  const checkpointName = checkIns.list.hasSeveralCheckpoints ? checkpoint.name : undefined;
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
          checkpoint={checkpoint}
          caption={checkpointName}
          findMatches={query => searchGuests(checkIns.list.listGuests(), query)}
          renderMatch={(guest, onSelect) => (
            <GuestMatchRow key={guest.id} scanning={scanning} guest={guest} onSelect={onSelect} />
          )}
          onSelect={selectGuest}
          onClose={closeOverlay}
        />
      );
    case 'recent':
      return (
        <RecentScansSheet
          recorder={processor}
          caption={checkpointName}
          describeScan={scan => ({
            name: checkIns.list.findGuest(getScannedId(scan))?.name || t('scanner.unlistedGuest'),
            details: formatScanDetails(scan),
          })}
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
          onConfirmed={() => scanning.undoCheckIn(overlay.scannedId)}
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
    default:
      return null;
  }
}
