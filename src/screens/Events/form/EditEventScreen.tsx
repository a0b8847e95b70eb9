import {StackActions, useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {eventRequests, useEvent} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {useCurrentUser} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {formatMessageDateTime} from '../../../utils/dates';
import {EventForm} from './EventForm';
import {convertToInput, convertToValues} from './eventValues';

export function EditEventScreen({route}: ScreenProps<'EditEvent'>) {
  return (
    <QueryScreen query={useEvent(route.params.eventId)}>
      {event => <EventEditor event={event} />}
    </QueryScreen>
  );
}

function affectsGuests(before: Schemas['Event'], after: Schemas['Event']): boolean {
  const hasMoved =
    before.startAt !== after.startAt ||
    before.endAt !== after.endAt ||
    before.venue !== after.venue;
  return hasMoved && isActionAllowed(after, 'announce');
}

function EventEditor({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {displayName} = useCurrentUser();
  // `event` can be a cached copy at first. A newer one replaces the fields that have not been edited.
  const form = useForm({values: convertToValues(event), resetOptions: {keepDirtyValues: true}});
  const saveEvent = useSaveForm(form, {
    requests: eventRequests,
    recordId: event.id,
    // Sub-events decide the end, so it is never among the changes of an event that has them.
    convertToInput: values =>
      convertToInput(event.subEvents ? {...values, endAt: event.endAt} : values),
  });
  const [suggestedMessage, setSuggestedMessage] = useState<string>();
  // After a lost response, `event` is refetched and already holds the change.
  const eventBeforeSaving = useRef<Schemas['Event']>(undefined);

  const submitForm = createSubmitHandler(form, async values => {
    eventBeforeSaving.current ??= event;
    const savedEvent = await saveEvent(values);
    showSuccessToast(t('events.form.saved'));
    if (!affectsGuests(eventBeforeSaving.current, savedEvent)) {
      navigation.goBack();
      return;
    }
    form.reset(convertToValues(savedEvent), {keepDirtyValues: false});
    setSuggestedMessage(
      // The first time and venue can be those of a sub-event that not every guest may know of.
      savedEvent.subEvents
        ? t('sessions.announce.movedMessage')
        : t('events.announce.suggestedMessage', {
            dateTime: formatMessageDateTime(savedEvent.startAt),
            venue: savedEvent.venue || t('events.venueNotAnnounced'),
          }),
    );
  });

  return (
    <EventForm
      title={t('events.form.editTitle')}
      form={form}
      savedEvent={event}
      hostName={event.role === 'host' ? displayName : undefined}>
      <Button
        label={t('events.form.saveChanges')}
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      {suggestedMessage !== undefined && (
        <ConfirmDialog
          title={t('events.announce.title')}
          message={t('events.announce.message')}
          confirmLabel={t('events.announce.confirm')}
          cancelLabel={t('events.announce.cancel')}
          onConfirmed={() =>
            navigation.dispatch(
              StackActions.replace('Announcement', {eventId: event.id, suggestedMessage}),
            )
          }
          onCancelled={navigation.goBack}
          onClose={() => setSuggestedMessage(undefined)}
        />
      )}
    </EventForm>
  );
}
