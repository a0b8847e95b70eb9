import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/layout';
import {Text} from '../text/Text';
import {TextButton, type TextButtonProps} from '../buttons/TextButton';

export function SectionHeader({title, action}: {title: string; action?: TextButtonProps}) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the action's 44-point target from widening the gaps around it.
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  title: {flex: 1},
});
