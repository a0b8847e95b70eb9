import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useRegistryGifts} from '../../../api/registry';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {EventHeader} from '../../../components/layout/EventHeader';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {ScreenProps} from '../../../navigation/types';
import {formatDate} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';

const avatarSize = 40;

export function RegistryGiftsScreen({route}: ScreenProps<'RegistryGifts'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const gifts = useRegistryGifts(eventId);
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('registry.gifts.title')} />}>
      <PagedList
        query={gifts}
        renderItem={gift => <GiftRow gift={gift} />}
        empty={
          <EmptyState
            illustration="gifts"
            title={t('registry.gifts.emptyTitle')}
            message={t('registry.gifts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function GiftRow({gift}: {gift: Schemas['RegistryGift']}) {
  const {t} = useTranslation();
  const {displayName, title, quantity, message} = gift;
  return (
    <>
      <ListRow
        title={displayName ?? t('registry.gifts.anonymous')}
        caption={joinDetails(
          quantity > 1 ? t('registry.gifts.quantityTitle', {quantity, title}) : title,
          formatDate(gift.paidAt),
        )}
        leading={
          displayName ? (
            <Avatar name={displayName} size={avatarSize} />
          ) : (
            <IconBadge icon={VenetianMask} tone="neutral" size={avatarSize} />
          )
        }
        trailing={
          <Text weight="semibold" isNumeric>
            {formatNaira(gift.amountKobo)}
          </Text>
        }
      />
      {message ? (
        <Text style={styles.message}>{t('registry.gifts.message', {message})}</Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  message: {marginLeft: avatarSize + spacing.md, marginBottom: spacing.md},
});
