import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {colors} from '../../../constants/colors';
import {radii} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {canvasLayout} from './canvasLayout';
import {CanvasLine, CanvasText, CanvasTotal, labelProps} from './CanvasText';
import {FittedParagraph} from './FittedContent';

const compactPadding = 28;
const compactWidth = canvasLayout.leaderboardWidth - 2 * compactPadding;
const totalWidth = 650;
const goalWidth = 540;

interface CanvasFundProps {
  fund: Schemas['BoardFund'];
  /** Beside a round, the fund is as narrow as the leaderboard. */
  isCompact: boolean;
}

export function CanvasFund({
  fund: {title, raisedKobo, goalKobo, percentage},
  isCompact,
}: CanvasFundProps) {
  const {t} = useTranslation();
  const totalProps = {
    kobo: raisedKobo,
    textWithoutAmount: t('board.bigScreen.percentage', {percentage}),
  };
  const goal =
    goalKobo === undefined
      ? t('board.bigScreen.hiddenFundGoal')
      : t('board.bigScreen.fundGoal', {percentage, goal: formatNaira(goalKobo)});

  if (isCompact) {
    return (
      <View style={styles.compact}>
        <FittedParagraph {...labelProps} height={64}>
          {title}
        </FittedParagraph>
        <CanvasTotal {...totalProps} size={68} width={compactWidth} />
        <CanvasLine isNumeric size={32} width={compactWidth}>
          {goal}
        </CanvasLine>
        <FundBar percentage={percentage} height={24} />
      </View>
    );
  }
  return (
    <View style={styles.wide}>
      <View style={styles.labels}>
        <CanvasText {...labelProps}>{t('board.bigScreen.fundCaption')}</CanvasText>
        <View style={styles.title}>
          <FittedParagraph {...labelProps} align="right" height={60}>
            {title}
          </FittedParagraph>
        </View>
      </View>
      <View style={styles.amounts}>
        <CanvasTotal {...totalProps} size={96} lineHeight={104} width={totalWidth} />
        <CanvasLine isNumeric size={48} width={goalWidth}>
          {goal}
        </CanvasLine>
      </View>
      <FundBar percentage={percentage} height={44} />
    </View>
  );
}

function FundBar({percentage, height}: {percentage: number; height: number}) {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, {width: `${Math.min(percentage, 100)}%`, height}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {paddingHorizontal: compactPadding, paddingBottom: 12},
  wide: {paddingHorizontal: 40, paddingBottom: 12},
  labels: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  amounts: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between'},
  title: {width: goalWidth},
  track: {
    marginTop: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.borderOnDark,
  },
  bar: {backgroundColor: colors.accent},
});
