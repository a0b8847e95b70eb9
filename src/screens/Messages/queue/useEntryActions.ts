import type {Schemas} from '../../../api/types';
import {useSetEntryStatus} from '../../../api/whatsAppQueues';
import {useQueueActions} from '../../../components/whatsApp/useQueueActions';

export function useEntryActions(eventId: string, queueId: string) {
  const setEntryStatus = useSetEntryStatus(eventId, queueId);
  return useQueueActions<Schemas['QueueEntry']>(({id}, status) =>
    setEntryStatus.mutateAsync({entryId: id, status}),
  );
}
