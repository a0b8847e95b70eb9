import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SubEvent} from '../../api/subEvents';
import type {Schemas} from '../../api/types';
import {Touchable} from '../../components/buttons/Touchable';
import {Pattern} from '../../components/covers/Pattern';
import {Icon} from '../../components/graphics/Icon';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {minTouchSize, radii, spacing} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import {convertToWat, formatDateTime, formatTime} from '../../utils/dates';
import {formatWeekday} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {toPluralValues} from '../Guests/guestLabels';
import {describeAudience} from './sessionLabels';

interface SessionCardProps {
  subEvent: SubEvent;
  /** Alternates the pattern of adjacent cards. */
  index: number;
  themeColor?: Schemas['ThemeColor'];
  onEdit?: () => void;
  onShowGuests: () => void;
}

export function SessionCard({
  subEvent,
  index,
  themeColor = themeColors.indigo,
  onEdit,
  onShowGuests,
}: SessionCardProps) {
  const {t} = useTranslation();
  const {title, startAt, venue} = subEvent;
  return (
    <Card style={styles.card}>
      <View style={styles.band}>
        <Pattern
          pattern={index % 2 === 0 ? 'akwete-weave' : 'adire-grid'}
          themeColor={themeColor}
          tileSize={104}
        />
      </View>
      <View style={styles.heading}>
        <View accessible role="img" aria-label={formatDateTime(startAt)} style={styles.date}>
          <Text variant="caption" weight="semibold" color="info">
            {formatWeekday(startAt)}
          </Text>
          <Text variant="title" color="info">
            {convertToWat(startAt).getDate()}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">
            {joinDetails(formatTime(startAt), venue || t('events.venueNotAnnounced'))}
          </Text>
        </View>
        {onEdit && (
          <Touchable aria-label={t('sessions.edit', {title})} onPress={onEdit} style={styles.edit}>
            <Icon icon={Pencil} color="textSecondary" size={18} />
          </Touchable>
        )}
      </View>
      <Touchable onPress={onShowGuests} style={styles.counts}>
        <Text color="textSecondary" style={styles.audience}>
          {describeAudience(subEvent)}
        </Text>
        <Text weight="semibold">
          {t('sessions.coming', toPluralValues(subEvent.expectedPeople))}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  // The band clips itself, because clipping the card would cut off its shadow.
  band: {
    height: 26,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  date: {
    minWidth: 46,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.infoSubtle,
  },
  texts: {flex: 1},
  edit: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
  counts: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  audience: {flexShrink: 1},
});
