import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useUpdateQueue} from '../../../api/whatsAppQueues';
import type {ButtonProps} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {toPluralValues} from '../../Guests/guestLabels';

export function FinishedState({
  eventId,
  queue,
}: {
  eventId: string;
  queue: Schemas['WhatsAppQueueSummary'];
}) {
  const {t} = useTranslation();
  const updateQueue = useUpdateQueue(eventId, queue.id);
  const restoreAction: ButtonProps = {
    label: t('messages.queue.finished.skipped', toPluralValues(queue.skippedCount)),
    variant: 'outline',
    requiresNetwork: true,
    isLoading: updateQueue.isPending,
    onPress: () => updateQueue.mutate({isStopped: false}),
  };
  return (
    <EmptyState
      illustration="guests"
      title={t('messages.queue.finished.title')}
      message={t('messages.queue.finished.message')}
      action={queue.skippedCount > 0 ? restoreAction : undefined}
    />
  );
}
