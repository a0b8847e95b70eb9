import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {contentWidthStyle, screenPadding, spacing} from '../../../constants/layout';
import {useIsSmallScreen} from '../useIsSmallScreen';
import {resultAppearances, type ResultKind} from './resultAppearance';
import type {ResultText} from './resultText';

const rayRadius = 33;
const rayWidth = 1.6;
const rayCount = 28;
const rayDashes = [rayWidth, (2 * Math.PI * rayRadius) / rayCount - rayWidth];

export interface StatusBandProps {
  kind: ResultKind;
  text: ResultText;
}

export function StatusBand({kind, text}: StatusBandProps) {
  const isSmallScreen = useIsSmallScreen();
  const {icon, background, foreground} = resultAppearances[kind];
  const [title, detail] = text;
  const sealSize = isSmallScreen ? 56 : 76;

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`),
    [title, detail],
  );

  return (
    <View style={{backgroundColor: colors[background]}}>
      <View style={[styles.band, !isSmallScreen && styles.tallBand]}>
        <View aria-hidden style={[styles.seal, {width: sealSize, height: sealSize}]}>
          <Svg
            width={sealSize}
            height={sealSize}
            viewBox="0 0 76 76"
            style={StyleSheet.absoluteFill}>
            <Circle cx={38} cy={38} r={26} fill={colors[foreground]} />
            <Circle
              cx={38}
              cy={38}
              r={rayRadius}
              fill="none"
              stroke={colors[foreground]}
              strokeWidth={6}
              strokeDasharray={rayDashes}
            />
          </Svg>
          <Icon icon={icon} color={background} size={sealSize * 0.45} />
        </View>
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={isSmallScreen ? 'headingSmall' : 'headingLarge'}
            color={foreground}
            maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text
            variant={isSmallScreen ? 'body' : 'bodyLarge'}
            weight="medium"
            color={foreground}
            maxFontSizeMultiplier={1.5}>
            {detail}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    ...contentWidthStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingVertical: spacing.md,
  },
  tallBand: {minHeight: 120},
  seal: {alignItems: 'center', justifyContent: 'center'},
  texts: {flex: 1},
});
