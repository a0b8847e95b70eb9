import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEndRound} from '../../api/rounds';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Pattern} from '../../components/covers/Pattern';
import {StatusChip} from '../../components/indicators/StatusChip';
import {FittedNumber} from '../../components/text/FittedNumber';
import {Text} from '../../components/text/Text';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme} from '../../constants/themes';
import {formatElapsedTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {useCurrentTime} from '../../utils/useCurrentTime';
import {roundIconsByGiftStyle} from './roundIcons';
import {formatGiftCount, formatNet} from './roundLabels';

const bandHeight = 28;
const clockIntervalMs = 20_000;

interface ActiveRoundCardProps {
  event: Schemas['Event'];
  giftStyle: Schemas['GiftStyle'];
  /** Absent while no round is active. */
  round?: Schemas['Round'];
}

export function ActiveRoundCard({event, giftStyle, round}: ActiveRoundCardProps) {
  const {t} = useTranslation();
  return (
    <View style={[styles.card, {backgroundColor: createEventTheme(event.themeColor).background}]}>
      <View style={styles.band}>
        <Pattern pattern="adire-grid" themeColor={event.themeColor} tileSize={3 * bandHeight} />
      </View>
      {round ? (
        <ActiveRound key={round.id} event={event} giftStyle={giftStyle} round={round} />
      ) : (
        <View style={styles.idleBody}>
          <Text variant="displaySmall" color="textOnDark">
            {t('rounds.idleTitle', {context: giftStyle})}
          </Text>
          <Text color="textOnDarkSecondary">{t('rounds.idleMessage')}</Text>
        </View>
      )}
    </View>
  );
}

function ActiveRound({event, giftStyle, round}: Required<ActiveRoundCardProps>) {
  const {t} = useTranslation();
  const now = useCurrentTime(clockIntervalMs);
  const endRound = useEndRound(event.id, round.id);
  return (
    <View style={styles.activeBody}>
      <View style={styles.statusRow}>
        <StatusChip
          tone="accent"
          icon={roundIconsByGiftStyle[giftStyle]}
          label={t('rounds.active', {context: giftStyle})}
        />
        <Button
          label={t('rounds.end')}
          variant="onDark"
          size="small"
          requiresNetwork
          isLoading={endRound.isPending}
          onPress={() => endRound.mutate()}
        />
      </View>
      <Text role="heading" variant="displaySmall" color="textOnDark">
        {round.title}
      </Text>
      <FittedNumber variant="headingLarge" color="accent">
        {formatNaira(round.totalKobo)}
      </FittedNumber>
      <Text color="textOnDarkSecondary">
        {joinDetails(
          formatNet(round),
          formatGiftCount(round),
          round.startedAt && formatElapsedTime(round.startedAt, now),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', borderRadius: radii.cover},
  band: {height: bandHeight},
  idleBody: {gap: spacing.xs, padding: spacing.lg},
  activeBody: {gap: 2, padding: spacing.lg, paddingTop: spacing.sm},
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
