import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCollectionConflicts, useDismissCollectionConflict} from '../../../api/checkIns';
import {useEvent} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {Avatar} from '../../../components/graphics/Avatar';
import {Card} from '../../../components/layout/Card';
import {Divider} from '../../../components/layout/Divider';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {EmptyState} from '../../../components/states/EmptyState';
import type {Scan} from '../../../db/scan';
import type {ScreenProps} from '../../../navigation/types';
import {formatOrderNumber, getBuyerName} from '../../Shop/orderLabels';
import {ConflictScans} from '../gates/ConflictScans';
import {UndoScanDialog} from '../gates/UndoScanDialog';
import {formatOrderScan} from './orderText';

export function FlaggedOrdersScreen({route, navigation}: ScreenProps<'FlaggedOrders'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const conflicts = useCollectionConflicts(eventId);
  const canUndo = useEvent(eventId).data?.permissions.includes('scan_passes');
  const [selectedScan, setSelectedScan] = useState<Scan>();
  const [selectedConflict, setSelectedConflict] = useState<Schemas['CollectionConflict']>();
  const dismissConflict = useDismissCollectionConflict(eventId);
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('scanner.flaggedOrders.title')} />}>
      <PagedList
        query={conflicts}
        separator="gap"
        renderItem={conflict => (
          <FlaggedOrderCard
            conflict={conflict}
            onOpen={() => navigation.navigate('OrderDetails', {eventId, orderId: conflict.id})}
            onUndo={canUndo ? setSelectedScan : undefined}
            onDismiss={() => setSelectedConflict(conflict)}
          />
        )}
        empty={
          <EmptyState
            illustration="guests"
            title={t('scanner.gates.noConflictsTitle')}
            message={t('scanner.flaggedOrders.empty')}
          />
        }
      />
      {selectedScan && (
        <UndoScanDialog
          eventId={eventId}
          scan={selectedScan}
          onClose={() => setSelectedScan(undefined)}
        />
      )}
      {selectedConflict && (
        <ConfirmDialog
          title={t('scanner.flaggedOrders.dismissTitle')}
          message={t('scanner.flaggedOrders.dismissMessage', {number: selectedConflict.number})}
          confirmLabel={t('scanner.flaggedOrders.dismiss')}
          sendWrite={() => dismissConflict.mutateAsync(selectedConflict)}
          onClose={() => setSelectedConflict(undefined)}
        />
      )}
    </Screen>
  );
}

interface FlaggedOrderCardProps {
  conflict: Schemas['CollectionConflict'];
  onOpen: () => void;
  onUndo?: (scan: Scan) => void;
  onDismiss: () => void;
}

function FlaggedOrderCard({conflict, onOpen, onUndo, onDismiss}: FlaggedOrderCardProps) {
  const {t} = useTranslation();
  const name = getBuyerName(conflict);
  return (
    <Card hasRows>
      <ListRow
        overline={formatOrderNumber(conflict)}
        title={name}
        caption={t(`scanner.flaggedOrders.kinds.${conflict.kind}`)}
        captionColor={conflict.kind === 'collected_after_refund' ? 'error' : 'warning'}
        leading={<Avatar name={name} />}
        hasChevron
        onPress={onOpen}
      />
      <Divider />
      <ConflictScans
        subject={{orderId: conflict.id}}
        scans={conflict.scans}
        formatScan={formatOrderScan}
        onUndo={onUndo}
      />
      <Divider />
      <TextButton
        label={t('scanner.flaggedOrders.dismiss')}
        accessibilityLabel={t('scanner.flaggedOrders.dismissOrder', {number: conflict.number})}
        icon={Check}
        onPress={onDismiss}
      />
    </Card>
  );
}
