import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {eventRequests, useChangeEventStatus} from '../../../api/events';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {useCurrentUser} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {EventForm} from './EventForm';
import {convertToInput, createDefaultValues} from './eventValues';

export function CreateEventScreen({navigation}: ScreenProps<'CreateEvent'>) {
  const {t} = useTranslation();
  const {displayName} = useCurrentUser();
  const form = useForm({defaultValues: createDefaultValues()});
  const saveEvent = useSaveForm(form, {requests: eventRequests, convertToInput});
  const changeStatus = useChangeEventStatus();
  const [isPublishing, setIsPublishing] = useState(false);
  const {isSubmitting} = form.formState;

  function createSaveHandler({shouldPublish}: {shouldPublish: boolean}) {
    return createSubmitHandler(form, async values => {
      setIsPublishing(shouldPublish);
      const event = await saveEvent(values);
      if (shouldPublish && isActionAllowed(event, 'publish')) {
        await changeStatus.mutateAsync({id: event.id, action: 'publish'});
      }
      showSuccessToast(
        t(shouldPublish ? 'events.statusActions.publish.done' : 'events.form.saved'),
      );
      navigation.replace('EventDashboard', {eventId: event.id});
    });
  }

  return (
    <EventForm title={t('events.form.createTitle')} form={form} hostName={displayName}>
      <ButtonRow>
        <Button
          label={t('events.form.saveDraft')}
          variant="outline"
          requiresNetwork
          isLoading={isSubmitting && !isPublishing}
          isDisabled={isSubmitting && isPublishing}
          onPress={createSaveHandler({shouldPublish: false})}
        />
        <Button
          label={t('events.statusActions.publish.label')}
          icon={Send}
          requiresNetwork
          isLoading={isSubmitting && isPublishing}
          isDisabled={isSubmitting && !isPublishing}
          onPress={createSaveHandler({shouldPublish: true})}
        />
      </ButtonRow>
    </EventForm>
  );
}
