import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board} from '../../../api/boardStream';
import type {Schemas} from '../../../api/types';
import {colors} from '../../../constants/colors';
import {radii} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {formatCount} from '../../../utils/text';
import {useCountUp} from '../useCountUp';
import {CanvasText} from './CanvasText';

export function GiftSummary({board, width}: {board: Board; width: number}) {
  const {t} = useTranslation();
  const {giftCount, totalKobo} = board;
  const sprays = t('board.sprays', {count: giftCount, formattedCount: formatCount(giftCount)});
  const emptyCaption = t(board.settings.isGiftingOpen ? 'board.floorOpen' : 'board.floorClosed');
  const caption = board.settings.hideAmounts
    ? t('board.bigScreen.hiddenTotalCaption')
    : t('board.bigScreen.totalCaption', {sprays});
  return (
    <Total
      caption={giftCount === 0 ? emptyCaption : caption}
      kobo={totalKobo}
      textWithoutAmount={sprays}
      width={width}
    />
  );
}

export function FundSummary({fund, width}: {fund: Schemas['BoardFund']; width: number}) {
  const {t} = useTranslation();
  const {title, raisedKobo, goalKobo, percentage} = fund;
  return (
    <>
      <Total
        caption={title}
        kobo={raisedKobo}
        textWithoutAmount={t('board.bigScreen.percentage', {percentage})}
        width={width}
      />
      <View style={styles.progress}>
        <View style={styles.track}>
          <View style={[styles.bar, {width: `${Math.min(percentage, 100)}%`}]} />
        </View>
        <CanvasText size={32} lineHeight={40} isNumeric>
          {goalKobo === undefined
            ? t('board.bigScreen.hiddenFundGoal')
            : t('board.bigScreen.fundGoal', {percentage, goal: formatNaira(goalKobo)})}
        </CanvasText>
      </View>
    </>
  );
}

interface TotalProps {
  caption: string;
  /** Undefined while amounts are hidden. */
  kobo?: number;
  textWithoutAmount: string;
  width: number;
}

function Total({caption, kobo, textWithoutAmount, width}: TotalProps) {
  const displayedKobo = useCountUp(kobo ?? 0);
  return (
    <>
      <CanvasText
        size={36}
        lineHeight={46}
        weight="medium"
        color="textOnDarkSecondary"
        align="center"
        style={styles.caption}>
        {caption}
      </CanvasText>
      <CanvasText
        size={108}
        lineHeight={131}
        fitWidth={width}
        weight="bold"
        color="accent"
        align="center"
        isNumeric>
        {kobo === undefined ? textWithoutAmount : formatNaira(displayedKobo)}
      </CanvasText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {marginHorizontal: 56},
  progress: {flexDirection: 'row', alignItems: 'center', gap: 20},
  track: {
    flex: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.borderOnDark,
  },
  bar: {height: 24, borderRadius: radii.pill, backgroundColor: colors.accent},
});
