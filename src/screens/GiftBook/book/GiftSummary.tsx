import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../../api/events';
import type {ReadResult, Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/indicators/Notice';
import {getVisibleData} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme, themeColors} from '../../../constants/themes';
import {formatNaira} from '../../../utils/money';
import {formatCount} from '../../../utils/text';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {useIsLargeText} from '../../../utils/useIsLargeText';
import {toPluralValues} from '../../Guests/guestLabels';

type GiftTotals = Schemas['GiftTotals'];

/** The longest figure that fits a third of the card. */
const maxThreeColumnLength = '₦9,999,999'.length;

export function GiftSummary({eventId, query}: {eventId: string; query: ReadResult<GiftTotals>}) {
  const {t} = useTranslation();
  const totals = getVisibleData(query);
  if (totals) {
    return (
      <View style={styles.card}>
        <PaidTotal eventId={eventId} totals={totals} />
        <RecordedTotals totals={totals} />
      </View>
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="warning"
        icon={CircleAlert}
        title={t('giftBook.summary.failed')}
        trailing={<TextButton label={t('common.retry')} color="warning" onPress={query.refetch} />}
      />
    );
  }
  return <Skeleton height={148} />;
}

function PaidTotal({eventId, totals}: {eventId: string; totals: GiftTotals}) {
  const {t} = useTranslation();
  const theme = createEventTheme(useEvent(eventId).data?.themeColor ?? themeColors.indigo);
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.paid, !isLargeText && styles.paidRow, {backgroundColor: theme.background}]}>
      <View>
        <Text variant="bodyLarge" weight="semibold" color="textOnDark">
          {t('giftBook.summary.paid')}
        </Text>
        <Text variant="caption" color="textOnDarkSecondary">
          {t('giftBook.summary.paidCount', toPluralValues(totals.paidCount))}
        </Text>
      </View>
      <View style={!isLargeText && styles.paidAmount}>
        <FittedNumber
          variant="headingMedium"
          color="accent"
          align={isLargeText ? undefined : 'right'}>
          {formatNaira(totals.paidKobo)}
        </FittedNumber>
      </View>
    </View>
  );
}

function RecordedTotals({totals}: {totals: GiftTotals}) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const figures = [
    {label: t('giftBook.summary.cash'), value: totals.cashKobo, formatValue: formatNaira},
    {label: t('giftBook.summary.transfers'), value: totals.transferKobo, formatValue: formatNaira},
    {label: t('giftBook.summary.cheques'), value: totals.chequeKobo, formatValue: formatNaira},
    {label: t('giftBook.summary.items'), value: totals.itemCount, formatValue: formatCount},
    {label: t('pledges.stillPledged'), value: totals.pledgedKobo, formatValue: formatNaira},
  ]
    .filter(({value}) => value > 0)
    .map(({label, value, formatValue}) => ({label, text: formatValue(value)}));
  const hasTwoColumns = isCompact || figures.some(({text}) => text.length > maxThreeColumnLength);
  return (
    <View style={styles.recorded}>
      <Text weight="semibold">
        {t('giftBook.summary.recorded')}
        <Text color="textSecondary">{t('giftBook.summary.recordedHint')}</Text>
      </Text>
      <View style={styles.figures}>
        {figures.map(({label, text}) => (
          <View key={label} accessible style={[styles.figure, hasTwoColumns && styles.wideFigure]}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyLarge" weight="semibold" isNumeric maxFontSizeMultiplier={1.5}>
              {text}
            </Text>
          </View>
        ))}
        {figures.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {t('giftBook.summary.noneRecorded')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.primarySubtle},
  paid: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  paidRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  paidAmount: {flex: 1},
  recorded: {
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  figures: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 6},
  figure: {minWidth: '33%', paddingRight: spacing.sm},
  wideFigure: {minWidth: '50%'},
});
