import {StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, type ColorName} from '../../constants/colors';

interface SparkleProps extends Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'> {
  size: number;
  color: ColorName;
}

/** A decorative four-pointed star, positioned within its parent. */
export function Sparkle({size, color, ...position}: SparkleProps) {
  return (
    <View aria-hidden style={[styles.sparkle, position]}>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <Path
          d="M10 0Q11.5 8.5 20 10Q11.5 11.5 10 20Q8.5 11.5 0 10Q8.5 8.5 10 0Z"
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sparkle: {position: 'absolute', pointerEvents: 'none'},
});
