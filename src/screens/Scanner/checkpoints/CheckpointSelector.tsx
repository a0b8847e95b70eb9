import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {
  contentWidthStyle,
  controlHeight,
  radii,
  screenPadding,
  spacing,
} from '../../../constants/layout';
import type {ScannerSubEvent, SelectableCheckpoint} from '../../../db/checkpoint';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {joinDetails} from '../../../utils/text';
import {checkpointIcons} from '../../Checkpoints/checkpointIcons';
import {useIsSmallScreen} from '../useIsSmallScreen';
import {formatProgress} from './checkpointText';

interface CheckpointSelectorProps {
  checkIns: CheckInStore;
  checkpoint: SelectableCheckpoint;
  onPress: () => void;
}

export function CheckpointSelector({checkIns, checkpoint, onPress}: CheckpointSelectorProps) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const {name, kind} = checkpoint;
  const subEvent = kind === 'order_collection' ? undefined : checkpoint.subEvent;
  const progress = formatProgress(checkIns, checkpoint, 'short');
  const warning = useScheduleWarning(checkIns, subEvent);
  // An entry's name already has its sub-event's title.
  const hasTitle = kind !== 'entry' && checkIns.list.listSubEvents().length > 1;
  const caption = warning ?? (hasTitle ? subEvent?.title : undefined);

  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={t('scanner.checkpoints.change', {
          details: joinDetails(name, caption, progress),
        })}
        onPress={onPress}
        style={styles.selector}>
        <Icon icon={checkpointIcons[kind]} color="textBrand" />
        <View style={styles.texts}>
          <Text
            variant={isSmallScreen ? 'bodyLarge' : 'title'}
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          {caption ? (
            <Text
              variant="caption"
              weight={warning ? 'semibold' : 'regular'}
              color={warning ? 'warning' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {caption}
            </Text>
          ) : null}
        </View>
        <Text color="textSecondary" isNumeric maxFontSizeMultiplier={1.4}>
          {progress}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
    </View>
  );
}

function useScheduleWarning({list, selection}: CheckInStore, subEvent?: ScannerSubEvent) {
  const {t} = useTranslation();
  if (!subEvent || selection.isOnSchedule(subEvent)) {
    return undefined;
  }
  return Date.parse(subEvent.startAt) > list.getServerTimeMs()
    ? t('scanner.checkpoints.notStarted')
    : t('scanner.checkpoints.ended');
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, paddingHorizontal: screenPadding, paddingTop: spacing.xs},
  selector: {
    minHeight: controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  texts: {flex: 1, paddingVertical: spacing.xs},
});
