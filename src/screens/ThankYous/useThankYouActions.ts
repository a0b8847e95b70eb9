import {useSetThankYouStatus} from '../../api/thankYous';
import {useQueueActions} from '../../components/whatsApp/useQueueActions';

/** The `id` of an entry is that of any gift from the giver, so a Gift and a ThankYou are both entries. */
export function useThankYouActions<Entry extends {id: string}>(eventId: string) {
  const setStatus = useSetThankYouStatus(eventId);
  return useQueueActions<Entry>(({id}, status) => setStatus.mutateAsync({giftId: id, status}));
}
