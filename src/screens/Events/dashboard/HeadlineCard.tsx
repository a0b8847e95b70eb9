import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../../api/connectivity';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/graphics/Icon';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {ProgressBar} from '../../../components/indicators/Progress';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Card} from '../../../components/layout/Card';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/layout';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {healthAppearances} from '../../CommandCenter/healthAppearances';
import {useOpenDestination} from './destination';
import type {DashboardFeature} from './features';
import type {Headline} from './headline';

interface HeadlineCardProps {
  eventId: string;
  feature: DashboardFeature;
  headline: Headline;
}

export function HeadlineCard({eventId, feature, headline}: HeadlineCardProps) {
  const {t} = useTranslation();
  const openDestination = useOpenDestination(eventId);
  const isCompact = useIsCompactWidth();
  const {value, unit, caption, note, health, progress} = headline;
  return (
    <Card variant="brand" onPress={() => openDestination(feature.destination)} style={styles.card}>
      <View style={styles.heading}>
        {!isCompact && <IconBadge icon={feature.icon} tone="onBrand" size={28} />}
        <View style={styles.labels}>
          <Text weight="medium">{t(`dashboard.features.${feature.name}`)}</Text>
          {note ? <Text color="textSecondary">{note}</Text> : null}
          {health && <HealthChip reportedHealth={health} />}
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={16} />
      </View>
      {unit ? (
        <View style={styles.figure}>
          <Text variant="amountLarge" isNumeric>
            {value}
          </Text>
          <Text variant="title">{unit}</Text>
        </View>
      ) : (
        <FittedNumber variant="amountLarge">{value}</FittedNumber>
      )}
      {progress && (
        <View style={styles.progress}>
          <ProgressBar {...progress} trackColor={colors.primaryMuted} />
        </View>
      )}
      <Text color="textSecondary">{caption}</Text>
    </Card>
  );
}

function HealthChip({reportedHealth}: {reportedHealth: Schemas['Health']}) {
  const {t} = useTranslation();
  const health = useIsOnline() ? reportedHealth : 'red';
  return <StatusChip {...healthAppearances[health]} label={t(`dashboard.health.${health}`)} />;
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  figure: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm},
  progress: {marginBottom: 6},
});
