import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';

export function GiftBookFooter({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const event = useEvent(eventId).data;
  const isCompact = useIsCompactWidth();
  const restriction = event && findRestriction(event, 'record_gifts');
  if (restriction) {
    return (
      <RestrictionNotice restriction={restriction} message={t('giftBook.record.restricted')} />
    );
  }
  return (
    <ButtonRow>
      {event?.permissions.includes('manage_gifts') && (
        <Button
          label={t('thankYous.start')}
          variant="outline"
          onPress={() => navigation.navigate('ThankYous', {eventId})}
        />
      )}
      <Button
        label={t('giftBook.record.title')}
        icon={isCompact ? undefined : Plus}
        requiresNetwork
        onPress={() => navigation.navigate('RecordGift', {eventId})}
      />
    </ButtonRow>
  );
}
