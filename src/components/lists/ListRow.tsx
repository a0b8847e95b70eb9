import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ColorName} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {useIsLargeText} from '../../utils/useIsLargeText';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {Touchable, type TouchableProps} from '../buttons/Touchable';

interface ListRowProps
  extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  /** A name truncates to the default of three lines. A sentence needs more. */
  maxTitleLines?: number;
  /** A short line above the title. */
  overline?: string;
  caption?: string;
  captionColor?: ColorName;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Like `leading`, but left out at a compact width, where a name needs the room. */
  avatar?: ReactNode;
  /** A chip or a value, which is part of the row's touch target. */
  trailing?: ReactNode;
  /** A button, which is a touch target of its own. */
  action?: ReactNode;
  hasChevron?: boolean;
  isOnDark?: boolean;
}

export function ListRow({
  title,
  maxTitleLines = 3,
  overline,
  caption,
  captionColor,
  titleColor,
  leading,
  avatar,
  trailing,
  action,
  hasChevron,
  isOnDark,
  ...pressProps
}: ListRowProps) {
  const hasLineLimit = useWindowDimensions().fontScale <= 1;
  const isCompact = useIsCompactWidth();
  // A radio's trailing mark does not grow with the text, so it stays beside it.
  const isStacked = useIsLargeText() && pressProps.role !== 'radio';
  const secondaryColor = isOnDark ? 'textOnDarkSecondary' : 'textSecondary';
  const content = (
    <>
      {leading}
      {!isCompact && avatar}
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
          numberOfLines={hasLineLimit ? maxTitleLines : undefined}>
          {title}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            weight={captionColor ? 'medium' : 'regular'}
            color={captionColor ?? secondaryColor}
            numberOfLines={hasLineLimit ? 3 : undefined}>
            {caption}
          </Text>
        ) : null}
        {isStacked && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isStacked && trailing}
      {hasChevron && <Icon icon={ChevronRight} color={secondaryColor} />}
    </>
  );
  const contentStyle = [styles.content, isStacked && styles.stackedContent];
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {pressProps.onPress ? (
        <Touchable {...pressProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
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
  // An action that is wider than a switch wraps below the text.
  stackedRow: {flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: spacing.xs},
  stackedContent: {minWidth: '75%'},
  stackedTrailing: {flexDirection: 'row', marginTop: spacing.xs},
});
