import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board} from '../../api/boardStream';
import {FittedNumber} from '../../components/text/FittedNumber';
import {StatusChip} from '../../components/indicators/StatusChip';
import {Text} from '../../components/text/Text';
import {screenPadding} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {RingOrnament} from '../../components/graphics/RingOrnament';
import {formatGiftCount} from './boardLabels';
import {useCountUp} from './useCountUp';

export function BoardSummary({board, isConnected}: {board: Board; isConnected: boolean}) {
  const {t} = useTranslation();
  const {themeColor, giftStyle, hideAmounts, isGiftingOpen, restriction} = board.settings;
  const totalKobo = useCountUp(board.totalKobo ?? 0);
  const gifts = formatGiftCount(board.giftCount, board);
  const {round} = board;

  const emptyCaption = t(isGiftingOpen ? 'board.floorOpen' : 'board.floorClosed', {
    context: giftStyle,
  });
  const caption = board.giftCount === 0 ? emptyCaption : t('board.fromGifts', {gifts});
  return (
    <View style={styles.summary}>
      <RingOrnament position="left" themeColor={themeColor} />
      <RingOrnament position="right" themeColor={themeColor} />
      <View style={styles.texts}>
        {!isGiftingOpen && <StatusChip label={t('board.closed')} tone="onDark" icon={Lock} />}
        {restriction && (
          <Text variant="caption" color="textOnDarkSecondary" align="center">
            {restriction.reason}
          </Text>
        )}
        {isGiftingOpen && isConnected && (
          <StatusChip label={t('board.live')} tone="live" icon={Radio} />
        )}
        <FittedNumber variant="amountLarge" color="accent" align="center">
          {hideAmounts ? gifts : formatNaira(totalKobo)}
        </FittedNumber>
        <Text color="textOnDarkSecondary">{hideAmounts ? t('board.amountsHidden') : caption}</Text>
        {round && (
          <Text weight="semibold" color="textOnDark" align="center">
            {joinDetails(
              t('board.round', {context: giftStyle}),
              round.title,
              round.totalKobo !== undefined && formatNaira(round.totalKobo),
            )}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 140,
    justifyContent: 'center',
    marginHorizontal: -screenPadding,
    overflow: 'hidden',
  },
  texts: {alignItems: 'center', gap: 2, marginHorizontal: 48},
});
