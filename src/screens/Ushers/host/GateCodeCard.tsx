import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, useWindowDimensions, View} from 'react-native';
import {getErrorMessage} from '../../../api/errors';
import {useOpenGateCode, type GateCodeInput} from '../../../api/gateCodes';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Pattern} from '../../../components/covers/Pattern';
import {Icon} from '../../../components/graphics/Icon';
import {QrCode} from '../../../components/graphics/QrCode';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {useDevice} from '../../../context/services';
import {formatCountdown} from '../../../utils/dates';
import {useCurrentTime} from '../../../utils/useCurrentTime';

const maxCodeSize = 190;
/** Keeps the code and its countdown above the footer of a small phone. */
const codeHeightRatio = 0.26;
/** The card keeps about its height while it waits for the next code. */
const heightAroundCode = 140;

export function GateCodeCard({event, input}: {event: Schemas['Event']; input: GateCodeInput}) {
  const {t} = useTranslation();
  const {Gradient} = useDevice();
  const {query, openCode} = useOpenGateCode(event.id, input);
  const codeSize = Math.min(maxCodeSize, useWindowDimensions().height * codeHeightRatio);
  const {background} = createEventTheme(event.themeColor);
  const cardStyle = [
    styles.card,
    {backgroundColor: background, minHeight: codeSize + heightAroundCode},
  ];

  if (openCode) {
    return (
      <View style={cardStyle}>
        <Pattern pattern={event.coverPattern} themeColor={event.themeColor} tileSize={280} />
        <Gradient colors={[`${background}55`, background]} locations={[0, 0.8]} />
        <QrCode
          value={openCode.url}
          size={codeSize}
          label={t('ushers.add.codeLabel', {gateName: input.gateName})}
        />
        <View style={styles.texts}>
          <Text variant="bodyLarge" weight="semibold" color="textOnDark" align="center">
            {t('ushers.add.instruction')}
          </Text>
          <Countdown key={openCode.expiresAtMs} expiresAtMs={openCode.expiresAtMs} />
        </View>
      </View>
    );
  }
  if (query.error) {
    return (
      <View style={cardStyle}>
        <View role="alert" style={styles.texts}>
          <Text variant="title" color="textOnDark" align="center">
            {t('ushers.add.failed')}
          </Text>
          <Text color="textOnDarkSecondary" align="center">
            {getErrorMessage(query.error)}
          </Text>
        </View>
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          variant="onDark"
          size="small"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </View>
    );
  }
  return (
    <View style={cardStyle}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </View>
  );
}

function Countdown({expiresAtMs}: {expiresAtMs: number}) {
  const {t} = useTranslation();
  const seconds = Math.max(0, Math.round((expiresAtMs - useCurrentTime(1000)) / 1000));
  return (
    <View style={styles.countdown}>
      <Icon icon={Timer} size={16} color="accent" />
      <Text weight="semibold" color="accent" isNumeric style={styles.countdownText}>
        {t('ushers.add.expiry', {duration: formatCountdown(seconds)})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.cover,
    overflow: 'hidden',
  },
  texts: {gap: 2},
  countdown: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  countdownText: {flexShrink: 1},
});
