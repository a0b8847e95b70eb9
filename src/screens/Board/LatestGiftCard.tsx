import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {FittedNumber} from '../../components/text/FittedNumber';
import {GiftNote} from '../../components/graphics/GiftNote';
import {Text} from '../../components/text/Text';
import {radii, shadows, spacing} from '../../constants/layout';
import {formatElapsedTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {formatHeadline} from './boardLabels';
import {GiftHighlightCard} from './GiftHighlightCard';
import {HideGiftButton, type GiftProps} from './HideGiftButton';
import type {GiftHighlight} from './useGiftHighlight';

const noteWidth = 46;

interface LatestGiftCardProps extends GiftProps {
  highlight?: GiftHighlight;
  giftStyle: Schemas['GiftStyle'];
  now: number;
}

export function LatestGiftCard({
  gift,
  giftStyle,
  highlight,
  now,
  onToggleHidden,
}: LatestGiftCardProps) {
  const {t} = useTranslation();
  const otherCount = highlight?.otherCount ?? 0;
  const hasNotes =
    giftStyle === 'festive' && gift.displayName.length <= 20 && gift.message.length <= 60;
  return (
    <GiftHighlightCard
      highlight={highlight}
      giftStyle={giftStyle}
      radius={radii.cover}
      style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption" weight="semibold">
          {joinDetails(
            formatElapsedTime(gift.receivedAt, now),
            otherCount > 0 && t('board.otherGifts', {count: otherCount}),
          )}
        </Text>
        <Text variant="headingSmall">{formatHeadline(gift, giftStyle)}</Text>
        {gift.amountKobo !== undefined && (
          <FittedNumber variant="amountLarge">{formatNaira(gift.amountKobo)}</FittedNumber>
        )}
        {gift.message ? (
          <Text weight="medium">{t('board.quotedMessage', {message: gift.message})}</Text>
        ) : null}
      </View>
      {hasNotes && <NoteFan />}
      <View style={hasNotes && styles.overNotes}>
        <HideGiftButton gift={gift} onToggleHidden={onToggleHidden} variant="tonal" />
      </View>
    </GiftHighlightCard>
  );
}

function NoteFan() {
  return (
    <View style={styles.fan}>
      <GiftNote amountKobo={200_00} width={noteWidth} style={[styles.note, styles.leftNote]} />
      <GiftNote amountKobo={1000_00} width={noteWidth} style={[styles.note, styles.rightNote]} />
      <GiftNote amountKobo={5000_00} width={noteWidth + 4} style={styles.note} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 148,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingLeft: spacing.xl,
  },
  texts: {flex: 1, justifyContent: 'center'},
  fan: {width: 96, alignItems: 'center', justifyContent: 'center'},
  note: {position: 'absolute', borderRadius: 4, boxShadow: shadows.floating},
  leftNote: {transform: [{translateX: -20}, {translateY: 5}, {rotate: '-18deg'}]},
  rightNote: {transform: [{translateX: 20}, {translateY: 5}, {rotate: '18deg'}]},
  overNotes: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
});
