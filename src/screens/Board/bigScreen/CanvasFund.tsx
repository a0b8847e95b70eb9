import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {colors} from '../../../constants/colors';
import {radii} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {getReceivedKobo, listFundParts} from '../../Registry/fundParts';
import {canvasLayout} from './canvasLayout';
import {CanvasLine, CanvasText, CanvasTotal, labelProps} from './CanvasText';
import {FittedParagraph} from './FittedContent';
import {FundLegend, FundSegments} from './FundBreakdown';

const compactPadding = 28;
const compactWidth = canvasLayout.leaderboardWidth - 2 * compactPadding;
const totalWidth = 650;
const goalWidth = 540;

interface CanvasFundProps {
  fund: Schemas['BoardFund'];
  /** Beside a round, the fund is as narrow as the leaderboard. */
  isCompact: boolean;
}

export function CanvasFund({fund, isCompact}: CanvasFundProps) {
  const {t} = useTranslation();
  const {title, goalKobo, percentage} = fund;
  const legend = <FundLegend parts={listFundParts(fund)} isCompact={isCompact} />;
  const totalProps = {
    kobo: getReceivedKobo(fund),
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
        <FundBar fund={fund} height={24} />
        {legend}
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
      <FundBar fund={fund} height={44} />
      {legend}
    </View>
  );
}

function FundBar({fund, height}: {fund: Schemas['BoardFund']; height: number}) {
  const parts = listFundParts(fund);
  return (
    <View style={[styles.track, {height}]}>
      {parts.length > 0 && fund.goalKobo ? (
        <FundSegments parts={parts} goalKobo={fund.goalKobo} />
      ) : (
        <View style={[styles.bar, {width: `${Math.min(fund.percentage, 100)}%`}]} />
      )}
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
    flexDirection: 'row',
    marginTop: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.borderOnDark,
  },
  bar: {backgroundColor: colors.accent},
});
