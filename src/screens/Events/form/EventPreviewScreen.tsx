import {useTranslation} from 'react-i18next';
import {convertToDay, convertToTimes, moveSubEvents} from '../../../api/relativeSchedule';
import {Button} from '../../../components/buttons/Button';
import type {ScreenProps} from '../../../navigation/types';
import {InvitationView} from '../../Invitations/InvitationView';

export function EventPreviewScreen({route, navigation}: ScreenProps<'EventPreview'>) {
  const {t} = useTranslation();
  const {values, subEvents, hostName, isSaved} = route.params;
  const event = {
    ...values,
    title: values.title.trim() || t('events.form.titlePlaceholder'),
    schedule: convertToTimes(values.schedule, values.startAt),
    replyBy: convertToDay(values.replyBy, values.startAt),
    isPastReplyBy: false,
    // The previewed guest has not accepted yet.
    livestreamUrl: undefined,
    subEvents: subEvents && moveSubEvents(subEvents, values.startAt),
  };
  return (
    <InvitationView
      event={event}
      hostName={values.hostedBy.trim() || hostName}
      greeting={t('events.form.previewGreeting')}
      footer={
        <Button
          label={t(isSaved ? 'common.done' : 'common.discard.cancel')}
          variant="onDark"
          onPress={navigation.goBack}
        />
      }
    />
  );
}
