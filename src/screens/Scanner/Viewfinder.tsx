import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, type ColorName} from '../../constants/colors';
import {spacing} from '../../constants/layout';

const frameSize = 274;
const cornersPath =
  'M3 57V31A28 28 0 0 1 31 3H57 M217 3H243A28 28 0 0 1 271 31V57 ' +
  'M271 217V243A28 28 0 0 1 243 271H217 M57 271H31A28 28 0 0 1 3 243V217';

/** Four corners that shrink to the space between the banner and the panel. */
export function Viewfinder({color}: {color: ColorName}) {
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${frameSize} ${frameSize}`}
          style={StyleSheet.absoluteFill}>
          <Path
            d={cornersPath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.md,
  },
  frame: {flex: 1, maxHeight: frameSize},
});
