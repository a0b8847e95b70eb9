import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {DetailRow} from '../../components/lists/DetailRow';
import {FittedNumber} from '../../components/text/FittedNumber';
import {Text} from '../../components/text/Text';
import {minTouchSize, spacing} from '../../constants/layout';
import {formatDateTimeWithYear} from '../../utils/dates';
import {formatNaira} from '../../utils/money';

export function PaymentDetails({payment}: {payment: Schemas['Payment']}) {
  const {t} = useTranslation();
  const {order} = payment;
  return (
    <>
      <Card variant="muted" hasRows>
        <DividedRows>
          <View style={styles.amount}>
            <FittedNumber variant="headingLarge" align="center">
              {formatNaira(payment.amountKobo)}
            </FittedNumber>
          </View>
          <DetailRow
            label={t('checkout.details.kind')}
            value={t(`checkout.kinds.${payment.kind}`)}
          />
          {payment.purpose && !order ? (
            <DetailRow label={t('checkout.details.purpose')} value={payment.purpose} />
          ) : null}
          <DetailRow label={t('checkout.details.event')} value={payment.eventTitle} />
          {payment.hostName ? (
            <DetailRow
              label={t(order ? 'checkout.details.seller' : 'checkout.details.host')}
              value={payment.hostName}
            />
          ) : null}
          {order?.companyName ? (
            <DetailRow label={t('checkout.details.company')} value={order.companyName} />
          ) : null}
          <DetailRow
            label={t('checkout.details.date')}
            value={formatDateTimeWithYear(payment.completedAt ?? payment.createdAt)}
          />
        </DividedRows>
      </Card>
      {order && <ReceiptLines order={order} paidKobo={payment.amountKobo} />}
    </>
  );
}

function ReceiptLines({order, paidKobo}: {order: Schemas['ReceiptOrder']; paidKobo: number}) {
  const {t} = useTranslation();
  const total = (
    <Text variant="title" isNumeric>
      {formatNaira(order.totalKobo)}
    </Text>
  );
  return (
    <Card variant="muted" hasRows>
      <DividedRows>
        {order.lines.map((line, index) => (
          <ReceiptLine key={index} line={line} />
        ))}
        {order.discountKobo > 0 && (
          <DetailRow
            label={t('checkout.details.discount')}
            value={`−${formatNaira(order.discountKobo)}`}
          />
        )}
        <DetailRow label={t('checkout.details.total')} control={total} />
        {paidKobo !== order.totalKobo && (
          <DetailRow label={t('checkout.details.thisPayment')} value={formatNaira(paidKobo)} />
        )}
      </DividedRows>
    </Card>
  );
}

function ReceiptLine({line}: {line: Schemas['ReceiptLine']}) {
  const {t} = useTranslation();
  const {name, quantity, unitPriceKobo, amountKobo} = line;
  return (
    <View style={styles.line}>
      <View style={styles.lineName}>
        <Text>{t('checkout.details.line', {quantity, name})}</Text>
        {quantity > 1 && (
          <Text variant="caption" color="textSecondary">
            {t('checkout.details.unitPrice', {amount: formatNaira(unitPriceKobo)})}
          </Text>
        )}
      </View>
      <Text weight="semibold" isNumeric>
        {formatNaira(amountKobo)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: {paddingVertical: spacing.lg},
  line: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lineName: {flex: 1},
});
