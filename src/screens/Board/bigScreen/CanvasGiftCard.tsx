import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {GiftNote} from '../../../components/graphics/GiftNote';
import {colors} from '../../../constants/colors';
import {radii} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {formatNaira} from '../../../utils/money';
import {formatHeadline} from '../boardLabels';
import {GiftHighlightCard} from '../GiftHighlightCard';
import type {GiftHighlight} from '../useGiftHighlight';
import {canvasLayout} from './canvasLayout';
import {CanvasLine, CanvasText} from './CanvasText';
import {FittedContent} from './FittedContent';

const padding = {horizontal: 28, vertical: 12, besideNotes: 84};
const textProps = {color: 'textPrimary', align: 'center'} as const;
/** Longer texts need the width of the notes that decorate the card. */
const maxDecoratedLengths = {headline: 22, amount: 8};
/** The amount shrinks first, and the message last. */
const layouts = [
  {headline: 48, amount: 104, message: 40},
  {headline: 44, amount: 104, message: 32},
  {headline: 44, amount: 80, message: 32},
  {headline: 36, amount: 64, message: 32},
  {headline: 32, amount: 48, message: 32},
  ...[30, 28, 26, 24, 22, 20, 16].map(size => ({
    headline: size + 2,
    amount: size + 16,
    message: size,
  })),
];

interface CanvasGiftCardProps {
  gift: Schemas['BoardGift'];
  highlight?: GiftHighlight;
  settings: Schemas['BoardSettings'];
  width: number;
  height: number;
}

export function CanvasGiftCard({gift, highlight, settings, width, height}: CanvasGiftCardProps) {
  const {t} = useTranslation();
  const {giftStyle, themeColor} = settings;
  const isCalm = giftStyle === 'calm';
  const headline = formatHeadline(gift, giftStyle);
  const amount = gift.amountKobo === undefined ? '' : formatNaira(gift.amountKobo);
  const otherCount = highlight?.otherCount ?? 0;
  const isShort =
    headline.length <= maxDecoratedLengths.headline && amount.length <= maxDecoratedLengths.amount;
  const hasNotes = !isCalm && isShort && amount !== '';
  const headingPadding = hasNotes ? padding.besideNotes : 0;

  return (
    <GiftHighlightCard
      highlight={highlight}
      giftStyle={giftStyle}
      radius={canvasLayout.radius}
      style={styles.card}>
      <FittedContent
        key={[headline, amount, gift.message, otherCount, width, height].join()}
        height={height - 2 * padding.vertical}
        layouts={layouts}>
        {sizes => (
          <>
            {isCalm && (
              <CanvasText {...textProps} size={32} color="textSecondary">
                {t('board.bigScreen.latestGift')}
              </CanvasText>
            )}
            <View style={{paddingHorizontal: headingPadding}}>
              {hasNotes && <DecorativeNotes />}
              <CanvasText {...textProps} size={sizes.headline} weight="bold">
                {headline}
              </CanvasText>
              {amount ? (
                <CanvasLine
                  {...textProps}
                  size={sizes.amount}
                  lineHeight={sizes.amount * 1.12}
                  width={width - 2 * (padding.horizontal + headingPadding)}
                  isNumeric
                  style={isCalm && {color: createEventTheme(themeColor).dark}}>
                  {amount}
                </CanvasLine>
              ) : null}
            </View>
            {gift.message ? (
              <CanvasText
                {...textProps}
                size={sizes.message}
                lineHeight={sizes.message * 1.25}
                weight={isCalm ? 'medium' : 'semibold'}>
                {t('board.quotedMessage', {message: gift.message})}
              </CanvasText>
            ) : null}
            {otherCount > 0 && (
              <View style={styles.otherGifts}>
                <CanvasText {...textProps} size={32} lineHeight={42}>
                  {t('board.otherGifts', {count: otherCount})}
                </CanvasText>
              </View>
            )}
          </>
        )}
      </FittedContent>
    </GiftHighlightCard>
  );
}

export function NoGiftsCard({
  settings: {giftStyle, isGiftingOpen},
}: Pick<CanvasGiftCardProps, 'settings'>) {
  const {t} = useTranslation();
  return (
    <GiftHighlightCard giftStyle={giftStyle} radius={canvasLayout.radius} style={styles.card}>
      <View>
        {giftStyle === 'festive' && <DecorativeNotes />}
        <CanvasText {...textProps} isDisplay size={76} lineHeight={118}>
          {t('board.noGiftsTitle')}
        </CanvasText>
      </View>
      {isGiftingOpen && (
        <CanvasText {...textProps} size={36}>
          {t('board.bigScreen.noGiftsHint')}
        </CanvasText>
      )}
    </GiftHighlightCard>
  );
}

function DecorativeNotes() {
  return (
    <>
      <GiftNote amountKobo={200_00} width={56} style={styles.leftNote} />
      <GiftNote amountKobo={1000_00} width={56} style={styles.rightNote} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: padding.horizontal,
    overflow: 'hidden',
  },
  leftNote: {position: 'absolute', top: 4, left: 0, transform: [{rotate: '-18deg'}]},
  rightNote: {position: 'absolute', top: 4, right: 0, transform: [{rotate: '18deg'}]},
  otherGifts: {
    alignSelf: 'center',
    marginTop: 6,
    paddingHorizontal: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
