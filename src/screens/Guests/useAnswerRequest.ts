import {useTranslation} from 'react-i18next';
import {useUpdateGuest} from '../../api/guests';
import type {Schemas} from '../../api/types';
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';

export function useAnswerRequest(guest: Schemas['Guest']) {
  const {t} = useTranslation();
  const updateGuest = useUpdateGuest(guest.eventId, guest.id);

  // The callbacks of `mutate` would be dropped when the caller unmounts, as a closing sheet does.
  function answerRequest(rsvp: 'accepted' | 'rejected') {
    updateGuest
      .mutateAsync({rsvp})
      .then(() => showSuccessToast(t(`guests.requests.${rsvp}`, {name: guest.name})))
      .catch(showErrorToast);
  }

  const pendingAnswer = updateGuest.isPending ? updateGuest.variables.rsvp : undefined;
  return {answerRequest, pendingAnswer};
}
