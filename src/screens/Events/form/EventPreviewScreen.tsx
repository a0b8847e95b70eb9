import {useTranslation} from 'react-i18next';
import {convertToTimes} from '../../../api/relativeSchedule';
import {Button} from '../../../components/buttons/Button';
import type {ScreenProps} from '../../../navigation/types';
import {InvitationView} from '../../Invitations/InvitationView';

export function EventPreviewScreen({route, navigation}: ScreenProps<'EventPreview'>) {
  const {t} = useTranslation();
  const {values} = route.params;
  return (
    <InvitationView
      event={{
        ...values,
        title: values.title.trim() || t('events.form.titlePlaceholder'),
        schedule: convertToTimes(values.schedule, values.startAt),
      }}
      greeting={t('events.form.previewGreeting')}
      footer={
        <Button label={t('common.discard.cancel')} variant="onDark" onPress={navigation.goBack} />
      }
    />
  );
}
