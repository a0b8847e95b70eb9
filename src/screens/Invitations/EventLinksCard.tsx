import {useNavigation} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {useSavedDiscount} from '../../api/savedDiscount';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import type {IconComponent} from '../../constants/icons';
import {FundHero} from '../Registry/FundHero';
import {ShopLinkRow} from './ShopLinkRow';
import {ThemedRow} from './ThemedRow';
import {useCurrentSprayLink} from './useCurrentSprayLink';

interface EventLinksCardProps {
  eventId: string;
  links: Schemas['EventLinks'];
  inviteToken?: string;
  guestName?: string;
  refetchLinks: () => unknown;
}

export function EventLinksCard({
  eventId,
  links,
  inviteToken,
  guestName,
  refetchLinks,
}: EventLinksCardProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  // A saved code can unlock a tier where none is listed.
  const hasTickets = useSavedDiscount(eventId).token !== undefined || links.hasTickets;
  const {hasShop, hasSpray, hasGifts, hasBoard, leadFund, publicSlug} = links;
  const isCalm = links.giftStyle === 'calm';
  const calmLinkName = leadFund ? 'general' : 'give';
  useCurrentSprayLink(publicSlug, refetchLinks);
  if (!hasTickets && !hasShop && !hasSpray && !hasGifts && !hasBoard) {
    return null;
  }

  function renderLink(
    name: 'tickets' | 'spray' | 'give' | 'general' | 'gifts' | 'board',
    icon: IconComponent,
    onPress: () => void,
  ) {
    return (
      <ThemedRow
        icon={icon}
        title={t(`invitations.links.${name}.title`)}
        caption={t(`invitations.links.${name}.caption`)}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      {leadFund && (
        <FundHero fund={leadFund} isOnDark>
          <Button
            label={t('invitations.links.leadFund')}
            icon={HandHeart}
            variant="onDark"
            onPress={() => navigate('Contribute', {publicSlug, guestName, fundId: leadFund.id})}
          />
        </FundHero>
      )}
      <Card variant="onDark" hasRows>
        <DividedRows isOnDark>
          {hasTickets &&
            renderLink('tickets', Ticket, () => navigate('BuyTickets', {eventId, inviteToken}))}
          {hasShop && <ShopLinkRow eventId={eventId} inviteToken={inviteToken} />}
          {hasSpray &&
            renderLink(isCalm ? calmLinkName : 'spray', isCalm ? HandHeart : Sparkles, () =>
              navigate('Spray', {publicSlug, guestName, ...(leadFund && {isGeneralGift: true})}),
            )}
          {hasGifts &&
            renderLink('gifts', Gift, () => navigate('GuestRegistry', {publicSlug, guestName}))}
          {hasBoard && renderLink('board', Trophy, () => navigate('Board', {eventId}))}
        </DividedRows>
      </Card>
    </>
  );
}
