import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {useDevice} from '../../../context/services';
import {PassCard} from '../../Invitations/PassCard';
import {getRefundOutcome, RefundChip} from '../RefundChip';

interface OrderPassProps {
  order: Schemas['TicketOrder'];
  pass: Schemas['TicketPass'];
  /** The position of `pass` in the order, from 1. */
  number: number;
}

export function OrderPass({order, pass, number}: OrderPassProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();

  if (!pass.passCode) {
    const isHeldByOther = pass.isTransferred && pass.status === 'valid';
    const chip = isHeldByOther ? (
      <StatusChip tone="neutral" label={t('tickets.transfer.transferred')} />
    ) : (
      <RefundChip ticket={pass} />
    );
    return (
      <Card variant="onDark" hasRows>
        <ListRow title={pass.holderName} trailing={chip} isOnDark />
        <Text color="textOnDarkSecondary" style={styles.lastChild}>
          {isHeldByOther
            ? t('tickets.transfer.buyerNote')
            : t(`tickets.refund.buyerNotes.${getRefundOutcome(pass)}`)}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <PassCard
        event={order.event}
        guest={{
          name: pass.holderName,
          partySize: 1,
          passCode: pass.passCode,
          ticketTierName: order.tierName,
        }}
        chip={
          order.quantity > 1 && (
            <StatusChip
              tone="brand"
              label={t('tickets.order.position', {number, count: order.quantity})}
            />
          )
        }
      />
      <Button
        label={t('tickets.order.share')}
        accessibilityLabel={t('tickets.order.shareNumbered', {number})}
        icon={Share2}
        variant="onDark"
        onPress={() =>
          sharing.shareText(
            t('tickets.order.shareMessage', {title: order.event.title, url: pass.inviteUrl}),
          )
        }
        style={styles.lastChild}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lastChild: {marginBottom: spacing.lg},
});
