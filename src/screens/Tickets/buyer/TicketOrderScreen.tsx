import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findRestriction, isActionAllowed} from '../../../api/eventActions';
import {listOrderPasses, useKeepPasses} from '../../../api/savedPasses';
import {useTicketOrder} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Header} from '../../../components/layout/Header';
import {Notice} from '../../../components/indicators/Notice';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {Sparkle} from '../../../components/graphics/Sparkle';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import {Text} from '../../../components/text/Text';
import {createEventTheme} from '../../../constants/themes';
import type {ScreenProps} from '../../../navigation/types';
import {joinDetails} from '../../../utils/text';
import {useHardwareBack} from '../../../utils/useHardwareBack';
import {formatPrice} from '../formatPrice';
import {OrderPass} from './OrderPass';

export function TicketOrderScreen({route, navigation}: ScreenProps<'TicketOrder'>) {
  const {t} = useTranslation();
  const orderQuery = useTicketOrder(route.params.paymentId);
  useKeepPasses(orderQuery.data ? listOrderPasses(orderQuery.data) : []);
  useHardwareBack(navigation.popToTop);
  return (
    <QueryScreen query={orderQuery}>
      {order => (
        <Screen
          darkBackground={createEventTheme(order.event.themeColor).background}
          header={
            <Header
              title={t('tickets.order.title', {count: order.quantity})}
              backIcon="close"
              onBack={navigation.popToTop}
              isOnDark
            />
          }>
          <ScrollContent isRefreshable>
            <StaleDataBanner query={orderQuery} />
            <RestrictionNotice restriction={findRestriction(order.event, 'scan')} />
            {isActionAllowed(order.event, 'scan') && order.passes.some(pass => pass.passCode) && (
              <>
                <OrderHeadline order={order} />
                {order.isBuyerUnreachable && (
                  <Notice
                    tone="warning"
                    icon={CircleAlert}
                    title={t('tickets.order.unreachableTitle')}
                    message={t('tickets.order.unreachableMessage')}
                  />
                )}
              </>
            )}
            {order.passes.length === 0 && (
              <EmptyState
                illustration="event"
                title={t('tickets.order.emptyTitle')}
                message={t('tickets.order.emptyMessage')}
                isOnDark
              />
            )}
            {order.passes.map((pass, index) => (
              <OrderPass key={pass.ticketId} order={order} pass={pass} number={index + 1} />
            ))}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

function OrderHeadline({order}: {order: Schemas['TicketOrder']}) {
  const {t} = useTranslation();
  return (
    <View>
      <Sparkle size={18} color="accent" top={4} left="4%" />
      <Sparkle size={12} color="primary" top={24} right="5%" />
      <Text role="heading" variant="displayLarge" color="textOnDark" align="center">
        {t('tickets.order.headline')}
      </Text>
      <Text color="textOnDarkSecondary" align="center">
        {joinDetails(
          t('tickets.ticketCount', {count: order.quantity}),
          formatPrice(order.totalKobo),
        )}
      </Text>
    </View>
  );
}
