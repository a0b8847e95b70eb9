import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {GiftNote} from '../../../components/GiftNote';
import {colors} from '../../../constants/colors';
import {radii, shadows} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {ArrivalCard} from '../ArrivalCard';
import type {Arrival} from '../useArrival';
import {stageLayout} from './stageLayout';
import {StageText} from './StageText';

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

interface StageGiftCardProps {
  gift: Schemas['BoardGift'];
  arrival?: Arrival;
  width: number;
  maxMessageLineCount: number;
}

export function StageGiftCard({gift, arrival, width, maxMessageLineCount}: StageGiftCardProps) {
  const {t} = useTranslation();
  const headline = t(`board.headlines.${gift.kind}`, {name: gift.displayName});
  const amount = gift.amountKobo === undefined ? '' : formatNaira(gift.amountKobo);
  const message = gift.message && t('board.quotedMessage', {message: gift.message});
  const sizes = headline.length > 18 || message.length > 28 ? fontSizes.compact : fontSizes.regular;
  const hasRoomForNotes = headline.length <= 14 && amount.length <= 7 && message.length <= 26;

  return (
    <ArrivalCard arrival={arrival} radius={stageLayout.radius} style={styles.card}>
      {hasRoomForNotes && <DecorativeNotes />}
      <StageText
        {...textProps}
        size={sizes.headline}
        lineHeight={sizes.headline * 1.3}
        weight="bold"
        numberOfLines={2}>
        {headline}
      </StageText>
      {amount ? (
        <StageText
          {...textProps}
          size={sizes.amount}
          lineHeight={sizes.amount * 1.22}
          fitWidth={width - 2 * horizontalPadding}
          weight="bold"
          isNumeric>
          {amount}
        </StageText>
      ) : null}
      {message ? (
        <StageText
          {...textProps}
          size={sizes.message}
          lineHeight={sizes.message * 1.25}
          numberOfLines={maxMessageLineCount}>
          {message}
        </StageText>
      ) : null}
      {arrival && arrival.otherCount > 0 && (
        <View style={styles.otherGifts}>
          <StageText {...textProps} size={32} lineHeight={48}>
            {t('board.otherGifts', {count: arrival.otherCount})}
          </StageText>
        </View>
      )}
    </ArrivalCard>
  );
}

export function NoGiftsCard({isGiftingOpen}: {isGiftingOpen: boolean}) {
  const {t} = useTranslation();
  return (
    <ArrivalCard radius={stageLayout.radius} style={styles.card}>
      <DecorativeNotes />
      <StageText {...textProps} isDisplay size={84}>
        {t('board.noGiftsTitle')}
      </StageText>
      {isGiftingOpen && (
        <StageText {...textProps} size={40} lineHeight={52} numberOfLines={2} style={styles.hint}>
          {t('board.bigScreen.noGiftsHint')}
        </StageText>
      )}
    </ArrivalCard>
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
