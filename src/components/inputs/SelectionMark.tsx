import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {Icon} from '../graphics/Icon';

/** The indicator of a radio or checkbox row. The row itself carries the role and the state. */
export function SelectionMark({isSelected}: {isSelected: boolean}) {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
