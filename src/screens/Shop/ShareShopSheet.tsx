import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {useShopSettings} from '../../api/products';
import type {Schemas} from '../../api/types';
import {useCopyLink} from '../../components/buttons/useCopyLink';
import {Notice} from '../../components/indicators/Notice';
import {Card} from '../../components/layout/Card';
import {ActionRows} from '../../components/overlays/ActionSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {showErrorToast} from '../../components/overlays/Toast';
import {useOverlay, type Overlay} from '../../components/overlays/useOverlay';
import {QueryState} from '../../components/states/QueryState';
import {ListSkeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {useDevice} from '../../context/services';
import {removeUrlScheme} from '../../utils/text';

export function ShareShopSheet({event, onClose}: {event: Schemas['Event']; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const query = useShopSettings(event.id);
  return (
    <Sheet overlay={overlay} title={t('shop.share.title')}>
      <QueryState query={query} hasBanner={false} skeleton={<ListSkeleton rowCount={3} />}>
        {settings => <ShareOptions event={event} settings={settings} overlay={overlay} />}
      </QueryState>
    </Sheet>
  );
}

interface ShareOptionsProps {
  event: Schemas['Event'];
  settings: Schemas['ShopSettings'];
  overlay: Overlay;
}

function ShareOptions({event, settings: {shopUrl, needsInvitation}, overlay}: ShareOptionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useDevice();
  const copyLink = useCopyLink(shopUrl);
  const shareText = t('shop.share.text', {title: event.title, url: shopUrl});
  return (
    <>
      {needsInvitation ? (
        <Notice
          tone="warning"
          icon={Lock}
          title={t('shop.share.guestsOnly.title')}
          message={t('shop.share.guestsOnly.message')}
        />
      ) : (
        <Text color="textSecondary">{t('shop.share.public')}</Text>
      )}
      <Card variant="muted">
        <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {removeUrlScheme(shopUrl)}
        </Text>
      </Card>
      <ActionRows
        overlay={overlay}
        actions={[
          event.permissions.includes('manage_guests') && {
            label: t('shop.share.announce'),
            caption: t('shop.share.announceHint'),
            icon: MessageSquareText,
            onPress: () =>
              navigation.navigate('Announcement', {
                eventId: event.id,
                suggestedMessage: t('shop.share.announcement'),
              }),
          },
          {
            label: t('shop.share.send'),
            icon: Share2,
            onPress: () => sharing.shareText(shareText).catch(showErrorToast),
          },
          {label: t('shop.share.copy'), icon: Copy, onPress: copyLink},
        ]}
      />
    </>
  );
}
