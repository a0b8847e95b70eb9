import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SubEventSummary} from '../../../../api/subEvents';
import type {Schemas} from '../../../../api/types';
import {Touchable} from '../../../../components/buttons/Touchable';
import {Icon} from '../../../../components/graphics/Icon';
import {Text} from '../../../../components/text/Text';
import {colors} from '../../../../constants/colors';
import {minTouchSize, radii, spacing} from '../../../../constants/layout';
import {useIsCompactWidth} from '../../../../utils/useIsCompactWidth';
import {useIsLargeText} from '../../../../utils/useIsLargeText';
import {getTargetKey, getTargetLabel} from './columnTargets';

export const fieldButtonWidth = 136;

interface ColumnRowProps {
  column: Schemas['ImportColumn'];
  subEvents: SubEventSummary[];
  onPress: () => void;
}

export function ColumnRow({column, subEvents, onPress}: ColumnRowProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const {label, isUncertain} = column;
  const field = getTargetLabel(column, subEvents);
  const isIgnored = getTargetKey(column) === 'ignored';
  const fieldColor = isIgnored ? 'textSecondary' : 'textPrimary';

  return (
    <View style={[styles.frame, isUncertain && styles.uncertain]}>
      <View style={isLargeText ? styles.stack : styles.row}>
        <View style={!isLargeText && styles.fill}>
          <View style={styles.title}>
            <Text variant="bodyLarge" weight="semibold" numberOfLines={3} style={styles.label}>
              {label}
            </Text>
            {isUncertain && (
              <View style={styles.badge}>
                <Icon icon={TriangleAlert} color="textOnDark" size={12} />
                <Text variant="caption" weight="semibold" color="textOnDark">
                  {t('guests.import.mapping.checkThis')}
                </Text>
              </View>
            )}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {column.samples.join(', ')}
          </Text>
        </View>
        {!isCompact && <Icon icon={ArrowRight} color="textSecondary" size={16} />}
        <Touchable
          aria-label={t('guests.import.mapping.choose', {label, field})}
          onPress={onPress}
          style={[styles.button, !isLargeText && styles.fixedWidth, isIgnored && styles.ignored]}>
          <Text weight="semibold" color={fieldColor} style={styles.fill}>
            {field}
          </Text>
          <Icon icon={ChevronDown} color={fieldColor} size={16} />
        </Touchable>
      </View>
      {isUncertain && (
        <Text variant="caption" color="warning">
          {t(`guests.import.mapping.${isIgnored ? 'checkIgnored' : 'checkField'}`, {field})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6, paddingVertical: spacing.sm},
  uncertain: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningSubtle,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stack: {gap: spacing.sm},
  fill: {flex: 1},
  title: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  label: {maxWidth: '100%'},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  button: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  fixedWidth: {width: fieldButtonWidth},
  ignored: {borderStyle: 'dashed', backgroundColor: colors.surfaceMuted},
});
