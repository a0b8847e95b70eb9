import {StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../constants/colors';
import type {FundPart} from '../../Registry/fundParts';
import {canvasLayout} from './canvasLayout';
import {CanvasText, CanvasTotal, labelProps} from './CanvasText';

const hatch = {spacing: 20, height: 48, strokeWidth: 4};
const hatchPath = Array.from(
  {length: canvasLayout.width / hatch.spacing},
  (_, index) => `M${index * hatch.spacing} 0l-${hatch.height} ${hatch.height}`,
).join('');

const fillStyles: Record<FundPart['name'], ViewStyle> = {
  paid: {backgroundColor: colors.accent},
  direct: {backgroundColor: colors.surface},
  pledged: {overflow: 'hidden'},
};

const legendLayouts = {
  wide: {labelSize: 32, amountSize: 44, amountWidth: 340},
  compact: {labelSize: 26, amountSize: 28, amountWidth: 200},
};

/** The segments of a fund's bar. Their parent clips what passes the goal. */
export function FundSegments({parts, goalKobo}: {parts: FundPart[]; goalKobo: number}) {
  return parts.map(({name, kobo}) => (
    <PartFill
      key={name}
      name={name}
      style={{width: `${Math.min((kobo * 100) / goalKobo, 100)}%`}}
    />
  ));
}

export function FundLegend({parts, isCompact}: {parts: FundPart[]; isCompact: boolean}) {
  const {labelSize, amountSize, amountWidth} = legendLayouts[isCompact ? 'compact' : 'wide'];
  if (parts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.legend, !isCompact && styles.columns]}>
      {parts.map(({name, label, kobo}) => (
        <View key={name} style={[styles.entry, !isCompact && styles.fill]}>
          <PartFill name={name} style={{...styles.swatch, width: labelSize, height: labelSize}} />
          <View style={[styles.fill, isCompact && styles.compactTexts]}>
            <CanvasText {...labelProps} size={labelSize}>
              {label}
            </CanvasText>
            <CanvasTotal
              kobo={kobo}
              textWithoutAmount=""
              size={amountSize}
              width={amountWidth}
              color={name === 'paid' ? 'accent' : 'textOnDark'}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

function PartFill({name, style}: {name: FundPart['name']; style: ViewStyle}) {
  return (
    <View style={[fillStyles[name], style]}>
      {name === 'pledged' && (
        <Svg width={canvasLayout.width} height={hatch.height} style={styles.hatch}>
          <Path d={hatchPath} stroke={colors.textOnDark} strokeWidth={hatch.strokeWidth} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hatch: {position: 'absolute'},
  legend: {marginTop: 16},
  columns: {flexDirection: 'row', gap: canvasLayout.gap},
  entry: {flexDirection: 'row', gap: 14},
  swatch: {marginTop: 4, borderRadius: 8},
  fill: {flex: 1},
  compactTexts: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
