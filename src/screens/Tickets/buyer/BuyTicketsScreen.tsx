import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useTicketCatalog} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {Cover} from '../../../components/covers/Cover';
import {CoverTitle} from '../../../components/covers/CoverTitle';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Header} from '../../../components/layout/Header';
import {Notice} from '../../../components/indicators/Notice';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import {Text} from '../../../components/text/Text';
import type {ScreenProps} from '../../../navigation/types';
import {describeEventVenue, formatEventStart} from '../../../utils/subEvents';
import {joinDetails} from '../../../utils/text';
import {DiscountField} from './DiscountField';
import {QuantityBar} from './QuantityBar';
import {TierOption} from './TierOption';

export function BuyTicketsScreen({route, navigation}: ScreenProps<'BuyTickets'>) {
  const {eventId, inviteToken} = route.params;
  const {t} = useTranslation();
  const catalogQuery = useTicketCatalog(eventId, inviteToken);
  const [selectedTierId, setSelectedTierId] = useState<string>();

  function renderCatalog(catalog: Schemas['TicketCatalog']) {
    const {event, tiers, needsApproval} = catalog;
    const restriction = findRestriction(event, 'sell_tickets');
    const orderableTiers = needsApproval ? [] : tiers.filter(tier => tier.maxOrderQuantity > 0);
    const selectedTier =
      orderableTiers.find(tier => tier.id === selectedTierId) ??
      orderableTiers.find(tier => tier.discountedPriceKobo !== undefined) ??
      orderableTiers[0];
    const footer = selectedTier && (
      <QuantityBar
        tier={selectedTier}
        onContinue={quantity =>
          navigation.navigate('OrderSummary', {
            eventTitle: event.title,
            tier: selectedTier,
            quantity,
            inviteToken,
          })
        }
      />
    );
    return (
      <Screen isFullBleed footer={footer}>
        <ScrollContent isRefreshable cover={<CatalogCover event={event} />}>
          <StaleDataBanner query={catalogQuery} />
          <RestrictionNotice restriction={restriction} />
          {needsApproval && !restriction && (
            <Notice
              tone="info"
              icon={UserRoundCheck}
              title={t('tickets.buy.approvalTitle')}
              message={t('tickets.buy.approvalMessage')}
            />
          )}
          {!restriction && <DiscountField catalog={catalog} inviteToken={inviteToken} />}
          {tiers.length === 0 && (
            <EmptyState
              illustration="event"
              title={t('tickets.buy.emptyTitle')}
              message={t('tickets.buy.emptyMessage')}
            />
          )}
          {tiers.map((tier, index) => (
            <TierOption
              key={tier.id}
              tier={tier}
              tierIndex={index}
              isSelected={tier === selectedTier}
              isDisabled={!orderableTiers.includes(tier)}
              onSelect={() => setSelectedTierId(tier.id)}
            />
          ))}
        </ScrollContent>
      </Screen>
    );
  }

  return <QueryScreen query={catalogQuery}>{renderCatalog}</QueryScreen>;
}

function CatalogCover({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  return (
    <Cover branding={event} minHeight={232} isFullBleed top={<Header />}>
      <Text weight="semibold" color="accent">
        {t('tickets.buy.kicker')}
      </Text>
      <CoverTitle role="heading" title={event.title} />
      <Text color="textOnDarkSecondary" numberOfLines={2}>
        {joinDetails(formatEventStart(event), describeEventVenue(event))}
      </Text>
    </Cover>
  );
}
