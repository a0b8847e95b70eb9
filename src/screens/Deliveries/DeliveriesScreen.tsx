import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMessageCounts, useMessageOutcomes} from '../../api/deliveries';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {Avatar} from '../../components/graphics/Avatar';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PillScroller} from '../../components/inputs/PillScroller';
import {Card} from '../../components/layout/Card';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {showSuccessToast} from '../../components/overlays/Toast';
import {EmptyState} from '../../components/states/EmptyState';
import {Text} from '../../components/text/Text';
import type {ScreenProps} from '../../navigation/types';
import {formatPhone} from '../../utils/text';
import {toPluralValues} from '../Guests/guestLabels';
import {EditGuestSheet} from '../Guests/sheets/EditGuestSheet';
import {useRetryButton} from './useRetryButton';

/** What needs the host comes first. */
const statusOrder = ['failed', 'unreachable', 'queued', 'stale', 'sent'] as const;

export function DeliveriesScreen({route}: ScreenProps<'Deliveries'>) {
  const {eventId, batchId, title} = route.params;
  const {t} = useTranslation();
  const [chosenStatus, setChosenStatus] = useState<Schemas['MessageStatus']>('failed');
  const [editedGuest, setEditedGuest] = useState<Schemas['Guest']>();
  const counts = useMessageCounts(eventId, batchId).data;
  const statuses = statusOrder.filter(candidate => counts?.[`${candidate}Count`]);
  const status = statuses.includes(chosenStatus) ? chosenStatus : statuses[0] ?? chosenStatus;
  const outcomes = useMessageOutcomes(eventId, batchId, status);
  const retryButton = useRetryButton(eventId, batchId);
  const retryCount =
    counts && !counts.isArchived ? counts.failedCount + counts.unreachableCount : 0;
  const emptyText = counts?.isArchived
    ? {title: t('deliveries.archivedTitle'), message: t('deliveries.archivedMessage')}
    : {
        title: t('deliveries.emptyTitle'),
        message: t('deliveries.emptyMessage', {status: t(`deliveries.statuses.${status}`)}),
      };

  const listHeader = (
    <>
      <Card variant="muted">
        <Text weight="medium" numberOfLines={3}>
          {title}
        </Text>
      </Card>
      <PillScroller>
        {statuses.map(pillStatus => (
          <FilterPill
            key={pillStatus}
            label={t(`deliveries.statuses.${pillStatus}`)}
            count={counts?.[`${pillStatus}Count`]}
            isSelected={pillStatus === status}
            onPress={() => setChosenStatus(pillStatus)}
          />
        ))}
      </PillScroller>
      {retryCount > 0 && canRetry(status) && (
        <Text color="textSecondary">{t(`deliveries.advice.${status}`)}</Text>
      )}
    </>
  );

  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('deliveries.title')} />}
      footer={
        retryCount > 0 && (
          <Button {...retryButton} label={t('deliveries.retry', toPluralValues(retryCount))} />
        )
      }>
      <PagedList
        query={outcomes}
        header={listHeader}
        renderItem={outcome => <OutcomeRow outcome={outcome} onEdit={setEditedGuest} />}
        empty={<EmptyState illustration="guests" {...emptyText} />}
      />
      {editedGuest && (
        <EditGuestSheet
          guest={editedGuest}
          onLinkReplaced={() => showSuccessToast(t('deliveries.linkReplaced'))}
          onClose={() => setEditedGuest(undefined)}
        />
      )}
    </Screen>
  );
}

interface OutcomeRowProps {
  outcome: Schemas['MessageOutcome'];
  onEdit: (guest: Schemas['Guest']) => void;
}

function OutcomeRow({outcome, onEdit}: OutcomeRowProps) {
  const {t} = useTranslation();
  const {guest, guestName, status, cause, recipient = ''} = outcome;
  const contact = recipient.includes('@') ? recipient : formatPhone(recipient);
  const isCorrected =
    status === 'failed' && guest && ![guest.phone, guest.email].includes(recipient);
  return (
    <ListRow
      title={guestName}
      caption={
        isCorrected ? t('deliveries.corrected') : [contact, cause].filter(Boolean).join('\n')
      }
      avatar={<Avatar name={guestName} />}
      action={
        guest &&
        canRetry(status) && (
          <IconButton
            icon={Pencil}
            label={t('deliveries.editGuest', {name: guestName})}
            requiresNetwork
            onPress={() => onEdit(guest)}
          />
        )
      }
    />
  );
}

function canRetry(status: Schemas['MessageStatus']) {
  return status === 'failed' || status === 'unreachable';
}
