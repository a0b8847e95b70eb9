import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {typography} from '../../constants/typography';
import {Text, type TextProps} from './Text';

/** Advance widths in Inter Bold with tabular figures, as fractions of the font size. */
const digitWidth = 0.66;
const separatorWidth = 0.3;
/** How much wider than a digit a ₦ or a % can be. */
const symbolExtraWidth = 0.4;

interface FittedNumberProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  children: string;
}

/** An amount or a count on one line, which shrinks to the width of its parent. */
export function FittedNumber({variant = 'headingSmall', children, ...props}: FittedNumberProps) {
  const {fontScale} = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const {fontSize, lineHeight} = typography[variant];
  const separatorCount = children.match(/[,. ]/g)?.length ?? 0;
  const relativeWidth =
    (children.length - separatorCount) * digitWidth +
    separatorCount * separatorWidth +
    symbolExtraWidth;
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
