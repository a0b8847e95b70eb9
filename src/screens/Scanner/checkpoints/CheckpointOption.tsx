import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {SelectionMark} from '../../../components/inputs/SelectionMark';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import type {SelectableCheckpoint} from '../../../db/checkpoint';
import {checkpointIcons} from '../../Checkpoints/checkpointIcons';

interface CheckpointOptionProps {
  checkpoint: SelectableCheckpoint;
  progress: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CheckpointOption({
  checkpoint,
  progress,
  isSelected,
  onPress,
}: CheckpointOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <IconBadge icon={checkpointIcons[checkpoint.kind]} tone={isSelected ? 'onBrand' : 'brand'} />
      <View style={styles.texts}>
        <Text variant="bodyLarge" weight="semibold">
          {checkpoint.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {progress}
        </Text>
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.borderButton,
    borderRadius: radii.control,
  },
  selected: {borderColor: colors.textBrand, backgroundColor: colors.primarySubtle},
  texts: {flex: 1},
});
