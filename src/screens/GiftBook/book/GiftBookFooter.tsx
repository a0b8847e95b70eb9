import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';

export function GiftBookFooter({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const event = useEvent(eventId).data;
  const restriction = event && findRestriction(event, 'record_gifts');
  if (restriction) {
    return (
      <RestrictionNotice restriction={restriction} message={t('giftBook.record.restricted')} />
    );
  }
  return (
    <ButtonRow>
      <Button
        label={t('giftBook.record.title')}
        icon={Plus}
        requiresNetwork
        onPress={() => navigation.navigate('RecordGift', {eventId})}
      />
    </ButtonRow>
  );
}
