import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {typography} from '../constants/typography';
import {Text, type TextProps} from './Text';

/** Advance widths in Inter Bold with tabular figures, as fractions of the font size. */
const digitWidth = 0.66;
const separatorWidth = 0.3;

interface FittedNumberProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  children: string;
}

/** An amount or a count on one line, which shrinks to the width of its parent. */
export function FittedNumber({variant = 'headingSmall', children, ...props}: FittedNumberProps) {
  const {fontScale} = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const {fontSize, lineHeight} = typography[variant];
  const separatorCount = children.match(/[,. ]/g)?.length ?? 0;
  // The extra separator width allows for ₦ and %, which are wider than a digit.
  const relativeWidth =
    (children.length - separatorCount) * digitWidth + (separatorCount + 1) * separatorWidth;
  const scale = availableWidth
    ? Math.min(fontScale, availableWidth / (relativeWidth * fontSize))
    : 1;

  return (
    <View
      style={styles.container}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
      <Text
        {...props}
        variant={variant}
        weight="bold"
        isNumeric
        numberOfLines={1}
        allowFontScaling={false}
        style={{fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(scale, 1)}}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch'},
});
