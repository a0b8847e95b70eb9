import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {GiftNote} from '../../../components/graphics/GiftNote';
import {colors} from '../../../constants/colors';
import {radii, shadows} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {GiftHighlightCard} from '../GiftHighlightCard';
import type {GiftHighlight} from '../useGiftHighlight';
import {canvasLayout} from './canvasLayout';
import {CanvasText} from './CanvasText';

const horizontalPadding = 32;
const textProps = {color: 'textPrimary', align: 'center'} as const;
const fontSizes = {
  regular: {headline: 60, amount: 116, message: 40},
  compact: {headline: 40, amount: 80, message: 32},
};
const decorativeNotes = [
  {amountKobo: 200_00, width: 72, rotate: '-32deg', top: -22, left: 12},
  {amountKobo: 5000_00, width: 46, rotate: '47deg', top: -16, right: 24},
  {amountKobo: 200_00, width: 58, rotate: '-16deg', top: 104, right: 10},
  {amountKobo: 1000_00, width: 41, rotate: '26deg', bottom: 105, left: 21},
  {amountKobo: 1000_00, width: 38, rotate: '55deg', bottom: 2, right: 8},
];

interface CanvasGiftCardProps {
  gift: Schemas['BoardGift'];
  highlight?: GiftHighlight;
  width: number;
  maxMessageLineCount: number;
}

export function CanvasGiftCard({gift, highlight, width, maxMessageLineCount}: CanvasGiftCardProps) {
  const {t} = useTranslation();
  const headline = t(`board.headlines.${gift.kind}`, {name: gift.displayName});
  const amount = gift.amountKobo === undefined ? '' : formatNaira(gift.amountKobo);
  const message = gift.message && t('board.quotedMessage', {message: gift.message});
  const sizes = headline.length > 18 || message.length > 28 ? fontSizes.compact : fontSizes.regular;
  const hasRoomForNotes = headline.length <= 14 && amount.length <= 7 && message.length <= 26;

  return (
    <GiftHighlightCard highlight={highlight} radius={canvasLayout.radius} style={styles.card}>
      {hasRoomForNotes && <DecorativeNotes />}
      <CanvasText
        {...textProps}
        size={sizes.headline}
        lineHeight={sizes.headline * 1.3}
        weight="bold"
        numberOfLines={2}>
        {headline}
      </CanvasText>
      {amount ? (
        <CanvasText
          {...textProps}
          size={sizes.amount}
          lineHeight={sizes.amount * 1.22}
          fitWidth={width - 2 * horizontalPadding}
          weight="bold"
          isNumeric>
          {amount}
        </CanvasText>
      ) : null}
      {message ? (
        <CanvasText
          {...textProps}
          size={sizes.message}
          lineHeight={sizes.message * 1.25}
          numberOfLines={maxMessageLineCount}>
          {message}
        </CanvasText>
      ) : null}
      {highlight && highlight.otherCount > 0 && (
        <View style={styles.otherGifts}>
          <CanvasText {...textProps} size={32} lineHeight={48}>
            {t('board.otherGifts', {count: highlight.otherCount})}
          </CanvasText>
        </View>
      )}
    </GiftHighlightCard>
  );
}

export function NoGiftsCard({isGiftingOpen}: {isGiftingOpen: boolean}) {
  const {t} = useTranslation();
  return (
    <GiftHighlightCard radius={canvasLayout.radius} style={styles.card}>
      <DecorativeNotes />
      <CanvasText {...textProps} isDisplay size={84}>
        {t('board.noGiftsTitle')}
      </CanvasText>
      {isGiftingOpen && (
        <CanvasText {...textProps} size={40} lineHeight={52} numberOfLines={2} style={styles.hint}>
          {t('board.bigScreen.noGiftsHint')}
        </CanvasText>
      )}
    </GiftHighlightCard>
  );
}

function DecorativeNotes() {
  return decorativeNotes.map(({amountKobo, width, rotate, ...position}) => (
    <GiftNote
      key={rotate}
      amountKobo={amountKobo}
      width={width}
      style={[styles.note, position, {transform: [{rotate}]}]}
    />
  ));
}

const styles = StyleSheet.create({
  card: {flex: 1, justifyContent: 'center', marginTop: 28, paddingHorizontal: horizontalPadding},
  note: {position: 'absolute', borderRadius: 6, boxShadow: shadows.floating},
  hint: {marginHorizontal: 110},
  otherGifts: {
    position: 'absolute',
    bottom: -24,
    alignSelf: 'center',
    paddingHorizontal: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
