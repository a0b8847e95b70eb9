import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useShareWalletFile} from '../../../api/wallet';
import {EventHeader} from '../../../components/layout/EventHeader';

export function GiftBookHeader({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const shareGiftList = useShareWalletFile(eventId, 'gift-list');
  return (
    <EventHeader
      eventId={eventId}
      title={t('giftBook.title')}
      actions={[
        {
          icon: Share,
          label: t('wallet.exports.gift-list.action'),
          requiresNetwork: true,
          isLoading: shareGiftList.isPending,
          onPress: shareGiftList.mutate,
        },
      ]}
    />
  );
}
