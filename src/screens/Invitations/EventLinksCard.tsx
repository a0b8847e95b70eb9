import {useNavigation} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import type {IconComponent} from '../../constants/icons';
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
  const {hasTickets, hasSpray, hasGifts, hasBoard, publicSlug} = links;
  const isCalm = links.giftStyle === 'calm';
  useCurrentSprayLink(publicSlug, refetchLinks);
  if (!hasTickets && !hasSpray && !hasGifts && !hasBoard) {
    return null;
  }

  function renderLink(
    name: 'tickets' | 'spray' | 'give' | 'gifts' | 'board',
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
    <Card variant="onDark" hasRows>
      <DividedRows isOnDark>
        {hasTickets &&
          renderLink('tickets', Ticket, () => navigate('BuyTickets', {eventId, inviteToken}))}
        {hasSpray &&
          renderLink(isCalm ? 'give' : 'spray', isCalm ? HandHeart : Sparkles, () =>
            navigate('Spray', {publicSlug, guestName}),
          )}
        {hasGifts &&
          renderLink('gifts', Gift, () => navigate('GuestRegistry', {publicSlug, guestName}))}
        {hasBoard && renderLink('board', Trophy, () => navigate('Board', {eventId}))}
      </DividedRows>
    </Card>
  );
}
