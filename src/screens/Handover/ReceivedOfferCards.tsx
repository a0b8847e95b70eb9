import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useReceivedOffers} from '../../api/handover';
import {CoverThumbnail} from '../../components/covers/CoverArt';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {formatDate} from '../../utils/dates';

/** The events that the user is asked to take over. Most users have none, so it has no placeholder. */
export function ReceivedOfferCards() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offers = useReceivedOffers().data ?? [];
  return offers.map(offer => (
    <Card key={offer.id} variant="brand" hasRows>
      <ListRow
        overline={t('handover.offer.sender', {name: offer.hostName})}
        title={offer.title}
        caption={t('handover.offer.review', {date: formatDate(offer.expiresAt)})}
        avatar={<CoverThumbnail branding={offer} />}
        hasChevron
        onPress={() => navigation.navigate('ReceivedOffer', {offerId: offer.id})}
      />
    </Card>
  ));
}
