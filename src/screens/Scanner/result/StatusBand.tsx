import type {TFunction} from 'i18next';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {contentWidthStyle, screenPadding, spacing} from '../../../constants/layout';
import {formatRecentTime} from '../../../utils/dates';
import {useIsSmallScreen} from '../useIsSmallScreen';
import {resultAppearances, type ShownResult} from './resultAppearance';

const rayRadius = 33;
const rayWidth = 1.6;
const rayCount = 28;
const rayDashes = [rayWidth, (2 * Math.PI * rayRadius) / rayCount - rayWidth];

function describeResult(result: ShownResult, t: TFunction): [title: string, detail: string] {
  switch (result.kind) {
    case 'admitted': {
      const count = result.scan.admittedCount;
      return [
        t('scanner.result.admitted'),
        count ? t('scanner.result.welcome', {count}) : t('scanner.result.unlisted'),
      ];
    }
    case 'duplicate': {
      const time = formatRecentTime(result.firstScan.scannedAt);
      const {admittedCount, remainingCount} = result;
      const title =
        remainingCount > 0
          ? t('scanner.result.partlyIn', {
              count: admittedCount,
              partySize: admittedCount + remainingCount,
            })
          : t('scanner.result.duplicate');
      return [title, t('scanner.result.firstScanned', {time})];
    }
    case 'revoked': {
      const reason = result.guest.isReplaced ? 'replaced' : result.reason;
      return [t('scanner.result.revoked'), t(`scanner.result.reasons.${reason}`)];
    }
    case 'closed':
      return [result.reason, t('scanner.result.nobodyAdmitted')];
    case 'invalid':
      return [t('scanner.result.invalid'), t('scanner.result.nobodyAdmitted')];
    case 'not_saved':
      return [t('scanner.result.notSaved'), t('scanner.result.nobodyAdmitted')];
    case 'foreign_link':
      return [t('scanner.link.otherEvent'), t('scanner.link.otherEventDetail')];
  }
}

export function StatusBand({result}: {result: ShownResult}) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const {icon, background, foreground} = resultAppearances[result.kind];
  const [title, detail] = describeResult(result, t);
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
