import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {DividedRows} from '../../components/layout/Divider';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {Notice} from '../../components/indicators/Notice';
import {Text} from '../../components/text/Text';
import {formatNaira} from '../../utils/money';
import {formatCount} from '../../utils/text';

function buildCountValues(count: number) {
  return {count, formattedCount: formatCount(count)};
}

export function CancellationConsequences({preview}: {preview: Schemas['CancellationPreview']}) {
  const {t} = useTranslation();
  return (
    <>
      <Text role="heading" variant="displayMedium">
        {t('wallet.cancellation.heading')}
      </Text>
      {preview.shortfallKobo > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('wallet.cancellation.shortfallTitle', {
            amount: formatNaira(preview.shortfallKobo),
          })}
          message={t('wallet.cancellation.shortfallMessage')}
        />
      )}
      <DividedRows>
        <ListRow
          title={t('wallet.cancellation.closedTitle')}
          caption={t('wallet.cancellation.closedMessage')}
          leading={<IconBadge icon={Lock} tone="error" />}
        />
        {preview.reachableGuestCount > 0 && (
          <ListRow
            title={t(
              'wallet.cancellation.guestsTitle',
              buildCountValues(preview.reachableGuestCount),
            )}
            caption={t('wallet.cancellation.guestsMessage')}
            leading={<IconBadge icon={MessageSquare} />}
          />
        )}
        {preview.unreachableGuestCount > 0 && (
          <ListRow
            title={t(
              'wallet.cancellation.unreachableTitle',
              buildCountValues(preview.unreachableGuestCount),
            )}
            caption={t('wallet.cancellation.unreachableMessage')}
            leading={<IconBadge icon={PhoneOff} tone="warning" />}
          />
        )}
        {preview.ticketCount > 0 && (
          <ListRow
            title={t('wallet.cancellation.ticketsTitle', buildCountValues(preview.ticketCount))}
            caption={t('wallet.cancellation.ticketsMessage', {
              refund: formatNaira(preview.ticketRefundKobo),
            })}
            leading={<IconBadge icon={Ticket} tone="info" />}
          />
        )}
        {preview.shopOrderCount > 0 && (
          <ListRow
            title={t('wallet.cancellation.ordersTitle', buildCountValues(preview.shopOrderCount))}
            caption={
              preview.shopRefundKobo > 0
                ? t('wallet.cancellation.ordersMessage', {
                    refund: formatNaira(preview.shopRefundKobo),
                  })
                : t('wallet.cancellation.offlineOrdersMessage')
            }
            leading={<IconBadge icon={ShoppingBag} tone="info" />}
          />
        )}
        {preview.walletDebitKobo > 0 && (
          <ListRow
            title={t('wallet.cancellation.debitTitle', {
              debit: formatNaira(preview.walletDebitKobo),
            })}
            caption={t('wallet.cancellation.debitMessage')}
            leading={<IconBadge icon={Wallet} />}
          />
        )}
        {preview.handBackKobo > 0 && (
          <ListRow
            title={t('wallet.cancellation.handBackTitle', {
              amount: formatNaira(preview.handBackKobo),
            })}
            caption={t('wallet.cancellation.handBackMessage')}
            leading={<IconBadge icon={HandCoins} tone="warning" />}
          />
        )}
        {preview.unfundedDebitKobo > 0 && (
          <ListRow
            title={t('wallet.cancellation.unfundedTitle')}
            caption={t('wallet.cancellation.unfundedMessage', {
              debit: formatNaira(preview.unfundedDebitKobo),
            })}
            leading={<IconBadge icon={Hourglass} tone="warning" />}
          />
        )}
        {preview.giftKobo > 0 && (
          <ListRow
            title={t('wallet.cancellation.giftsTitle')}
            caption={t('wallet.cancellation.giftsMessage', {amount: formatNaira(preview.giftKobo)})}
            leading={<IconBadge icon={Gift} tone="success" />}
          />
        )}
      </DividedRows>
    </>
  );
}
