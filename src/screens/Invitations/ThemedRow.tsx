import {StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon} from '../../components/graphics/Icon';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Text} from '../../components/text/Text';
import {TextButton, type TextButtonProps} from '../../components/buttons/TextButton';
import {Touchable} from '../../components/buttons/Touchable';
import type {IconComponent} from '../../constants/icons';
import {spacing} from '../../constants/layout';

interface ThemedRowProps {
  icon: IconComponent;
  title: string;
  caption?: string;
  /** A button under the text, for a row without `onPress`. */
  action?: TextButtonProps;
  onPress?: () => void;
}

/** A row on an event's dark theme. Unlike ListRow it never truncates: a guest needs the whole venue. */
export function ThemedRow({icon, title, caption, action, onPress}: ThemedRowProps) {
  const content = (
    <>
      <IconBadge icon={icon} tone="onDark" />
      <View style={styles.texts}>
        <Text variant="bodyLarge" weight="semibold" color="textOnDark">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textOnDarkSecondary">
            {caption}
          </Text>
        ) : null}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color="accent" />
          </View>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="textOnDarkSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  texts: {flex: 1, gap: 1},
  action: {alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md},
});
