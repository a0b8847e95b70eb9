import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {BuyerOrder} from '../../../api/shopping';
import {Pattern} from '../../../components/covers/Pattern';
import {Perforation} from '../../../components/graphics/Perforation';
import {QrCode} from '../../../components/graphics/QrCode';
import {DividedRows} from '../../../components/layout/Divider';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {formatCalendarDate, formatDateTimeWithYear} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {usePassDisplay} from '../../Invitations/usePassDisplay';
import {formatOrderNumber, getBuyerName} from '../../Shop/orderLabels';
import {OrderLineRow} from '../../Shop/OrderLineRow';
import {OrderStatusChip} from '../../Shop/OrderStatusChip';

type Order = BuyerOrder['order'];

const maxQrSize = 198;
const qrWidthRatio = 0.52;

/** Returns the collection code of an order that can still be collected. */
export function findUsableCode({collectionCode, collectedAt}: Order): string | undefined {
  return collectedAt ? undefined : collectionCode;
}

/** An order in the shape of a pass. It belongs on its event theme's `background`. */
export function OrderCard({buyerOrder}: {buyerOrder: BuyerOrder}) {
  const {order, themeColor, coverPattern} = buyerOrder;
  const code = findUsableCode(order);
  return (
    <View style={styles.card}>
      <View style={styles.band}>
        <Pattern pattern={coverPattern} themeColor={themeColor} tileSize={64} />
      </View>
      <View style={[styles.row, styles.heading]}>
        <View style={styles.names}>
          <Text variant="bodyLarge" weight="semibold">
            {getBuyerName(order)}
          </Text>
          <Text color="textSecondary">{formatOrderNumber(order)}</Text>
        </View>
        <OrderStatusChip status={order.status} />
      </View>
      {code ? <CollectionCode order={order} code={code} /> : <MissingCodeReason order={order} />}
      <Perforation notchColor={createEventTheme(themeColor).background} />
      <View style={styles.lines}>
        <DividedRows>
          {order.lines.map(line => (
            <OrderLineRow key={line.variantId} line={line} />
          ))}
          {order.status !== 'cancelled' && <OrderSums buyerOrder={buyerOrder} />}
        </DividedRows>
      </View>
    </View>
  );
}

function CollectionCode({order, code}: {order: Order; code: string}) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  usePassDisplay();
  return (
    <>
      <QrCode
        value={code}
        size={Math.min(maxQrSize, width * qrWidthRatio)}
        label={t('shopping.order.qrLabel', {order: formatOrderNumber(order)})}
      />
      <Text color="textSecondary" align="center" style={styles.lines}>
        {t('shopping.order.qrHint')}
      </Text>
    </>
  );
}

function MissingCodeReason({order: {status, collectedAt}}: {order: Order}) {
  const {t} = useTranslation();
  const uncollectedReason = t(`shopping.order.${status === 'pending' ? 'pending' : 'cancelled'}`);
  return (
    <Text weight="medium" align="center" style={styles.reason}>
      {collectedAt
        ? t('shopping.order.collected', {date: formatDateTimeWithYear(collectedAt)})
        : uncollectedReason}
    </Text>
  );
}

function OrderSums({buyerOrder: {order, payments = []}}: {buyerOrder: BuyerOrder}) {
  const {t} = useTranslation();
  const onlyPayment = payments.length === 1 ? payments[0] : undefined;
  return (
    <View style={styles.sums}>
      <Sum label={t('shopping.basket.total')} amountKobo={order.totalKobo} />
      <Sum
        label={
          onlyPayment?.amountKobo === order.paidKobo
            ? t('shopping.order.paidOn', {date: formatCalendarDate(onlyPayment.receivedAt)})
            : t('shopping.order.paid')
        }
        amountKobo={order.paidKobo}
      />
      {order.status === 'owing' && (
        <View accessible style={styles.row}>
          <Text variant="title">{t('shopping.order.owing')}</Text>
          <Text variant="title" color="warning" isNumeric>
            {formatNaira(order.owedKobo)}
          </Text>
        </View>
      )}
    </View>
  );
}

function Sum({label, amountKobo}: {label: string; amountKobo: number}) {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text weight="semibold" isNumeric>
        {formatNaira(amountKobo)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingBottom: spacing.sm,
    borderRadius: radii.cover,
    backgroundColor: colors.surface,
  },
  band: {
    height: 32,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  heading: {paddingHorizontal: spacing.xl, paddingTop: spacing.md},
  names: {flex: 1},
  reason: {
    marginHorizontal: spacing.xl,
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  lines: {paddingHorizontal: spacing.xl},
  sums: {gap: 6, paddingTop: spacing.md, paddingBottom: spacing.sm},
});
