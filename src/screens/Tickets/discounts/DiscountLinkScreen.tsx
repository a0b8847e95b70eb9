import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscountLink} from '../../../api/discounts';
import {useSaveDiscount} from '../../../api/savedDiscount';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryPlaceholder} from '../../../components/states/QueryState';
import type {ScreenProps} from '../../../navigation/types';

/** Saves the code of a link and opens the tickets, unless the user needs their invitation for that. */
export function DiscountLinkScreen({route, navigation}: ScreenProps<'DiscountLink'>) {
  const {token} = route.params;
  const {t} = useTranslation();
  const linkQuery = useDiscountLink(token);
  const link = linkQuery.data;
  const saveDiscount = useSaveDiscount();

  useEffect(() => {
    if (link?.code) {
      saveDiscount({eventId: link.eventId, token});
      if (!link.needsInvitation) {
        navigation.replace('BuyTickets', {eventId: link.eventId});
      }
    }
  }, [link, token, saveDiscount, navigation]);

  function renderOutcome() {
    if (link && !link.code) {
      const openTickets = () => navigation.replace('BuyTickets', {eventId: link.eventId});
      return (
        <EmptyState
          illustration="error"
          title={t('discounts.buyer.refusedTitle')}
          message={t('discounts.buyer.refusedMessage')}
          action={
            link.needsInvitation
              ? undefined
              : {label: t('tickets.buy.kicker'), onPress: openTickets}
          }
        />
      );
    }
    return link?.needsInvitation ? (
      <EmptyState
        illustration="gifts"
        title={t('discounts.buyer.savedTitle', {code: link.code})}
        message={t('discounts.buyer.savedMessage')}
        action={{label: t('common.done'), onPress: navigation.goBack}}
      />
    ) : (
      <QueryPlaceholder query={linkQuery} />
    );
  }

  return (
    <Screen header={<Header />}>
      <ScrollContent>{renderOutcome()}</ScrollContent>
    </Screen>
  );
}
