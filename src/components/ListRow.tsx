import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../constants/colors';
import {spacing} from '../constants/layout';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps
  extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  /** A name truncates to the default of one line. A sentence needs more. */
  maxTitleLines?: number;
  /** A short line above the title. */
  overline?: string;
  caption?: string;
  captionColor?: ColorName;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A chip or a value, which is part of the row's touch target. */
  trailing?: ReactNode;
  /** A button, which is a touch target of its own. */
  action?: ReactNode;
  hasChevron?: boolean;
  isOnDark?: boolean;
}

export function ListRow({
  title,
  maxTitleLines = 1,
  overline,
  caption,
  captionColor,
  titleColor,
  leading,
  trailing,
  action,
  hasChevron,
  isOnDark,
  ...pressProps
}: ListRowProps) {
  const secondaryColor = isOnDark ? 'textOnDarkSecondary' : 'textSecondary';
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {overline ? (
          <Text variant="caption" weight="semibold" color={isOnDark ? 'accent' : 'textBrand'}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant="bodyLarge"
          weight="semibold"
          color={titleColor ?? (isOnDark ? 'textOnDark' : 'textPrimary')}
          numberOfLines={maxTitleLines}>
          {title}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            weight={captionColor ? 'medium' : 'regular'}
            color={captionColor ?? secondaryColor}
            numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color={secondaryColor} />}
    </>
  );
  return (
    <View style={styles.row}>
      {pressProps.onPress ? (
        <Touchable {...pressProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: {flex: 1, gap: 1},
});
