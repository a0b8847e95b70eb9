import {useNavigation} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';

/** The links that a giver skipped because the event leads with its fund. */
export function OtherWaysToGive({
  registry,
  guestName,
}: {
  registry: Schemas['Registry'];
  guestName?: string;
}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {publicSlug, hasSpray, funds, items} = registry;
  return (
    <View>
      {funds.length + items.length > 1 && (
        <TextButton
          icon={Gift}
          label={t('registry.title')}
          onPress={() => navigate('GuestRegistry', {publicSlug, guestName})}
        />
      )}
      {hasSpray && (
        <TextButton
          icon={HandHeart}
          label={t('invitations.links.general.title')}
          onPress={() => navigate('Spray', {publicSlug, guestName, isGeneralGift: true})}
        />
      )}
    </View>
  );
}
