import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {useQueueEntries, useUpdateQueue, useWhatsAppQueue} from '../../../api/whatsAppQueues';
import {Button} from '../../../components/buttons/Button';
import {Avatar} from '../../../components/graphics/Avatar';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {UnconfirmedNotice} from '../../../components/whatsApp/UnconfirmedNotice';
import type {ScreenProps} from '../../../navigation/types';
import {formatPhone, joinDetails} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';
import {EmptyNote} from '../EmptyNote';
import {describeAudience} from '../messageLabels';
import {useEntryActions} from './useEntryActions';

const filters = [undefined, 'pending', 'sent', 'skipped'] as const;
const captionColors = {pending: undefined, sent: 'success', skipped: 'warning'} as const;

export function QueueEntriesScreen({route}: ScreenProps<'QueueEntries'>) {
  const {t} = useTranslation();
  const {eventId, queueId} = route.params;
  const subEvents = useSubEventSummaries(eventId);
  const [filter, setFilter] = useState<Schemas['QueueEntryStatus']>();
  const [isStopping, setIsStopping] = useState(false);
  const {summary, restriction} = useWhatsAppQueue(eventId, queueId).data ?? {};
  const entries = useQueueEntries(eventId, queueId, filter);
  const updateQueue = useUpdateQueue(eventId, queueId);
  const {changeStatus, activeChange, unconfirmedEntry} = useEntryActions(eventId, queueId);
  const pendingCount = summary?.pendingCount ?? 0;

  function renderEntry(entry: Schemas['QueueEntry']) {
    const {id, name, phone, status} = entry;
    const isSent = status === 'sent';
    const isActive = activeChange?.entryId === id;
    return (
      <ListRow
        title={name}
        caption={joinDetails(
          status !== 'pending' && t(`messages.queue.statuses.${status}`),
          phone ? formatPhone(phone) : t('messages.queue.noPhone'),
        )}
        captionColor={captionColors[status]}
        avatar={<Avatar name={name} />}
        action={
          <Button
            label={t(isSent ? 'messages.queue.undo' : 'messages.queue.send')}
            accessibilityLabel={t(isSent ? 'messages.queue.undoFor' : 'messages.queue.sendTo', {
              name,
            })}
            variant={isSent ? 'outline' : 'tonal'}
            size="small"
            requiresNetwork
            isLoading={isActive}
            isDisabled={restriction !== undefined || (activeChange !== undefined && !isActive)}
            onPress={() => changeStatus(entry, isSent ? 'pending' : 'sent')}
          />
        }
      />
    );
  }

  const pills = (
    <PillScroller>
      {filters.map(status => (
        <FilterPill
          key={status ?? 'all'}
          label={t(`messages.queue.statuses.${status ?? 'all'}`)}
          count={status && summary?.[`${status}Count`]}
          isSelected={status === filter}
          onPress={() => setFilter(status)}
        />
      ))}
    </PillScroller>
  );
  const stopButton = pendingCount > 0 && !restriction && (
    <Button
      label={t('messages.queue.stop.action')}
      variant="outline"
      requiresNetwork
      onPress={() => setIsStopping(true)}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('messages.queue.cardTitle')}
          caption={summary && describeAudience(summary, subEvents)}
        />
      }
      footer={
        unconfirmedEntry && !activeChange ? (
          <UnconfirmedNotice
            name={unconfirmedEntry.name}
            onRetry={() => changeStatus(unconfirmedEntry, 'sent')}
          />
        ) : (
          stopButton
        )
      }>
      <PagedList
        query={entries}
        header={pills}
        renderItem={renderEntry}
        empty={<EmptyNote message={t('messages.queue.empty')} />}
      />
      {isStopping && (
        <ConfirmDialog
          title={t('messages.queue.stop.title')}
          message={t('messages.queue.stop.message', toPluralValues(pendingCount))}
          confirmLabel={t('messages.queue.stop.confirm')}
          sendWrite={() => updateQueue.mutateAsync({isStopped: true})}
          onClose={() => setIsStopping(false)}
        />
      )}
    </Screen>
  );
}
