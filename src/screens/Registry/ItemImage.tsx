import Gift from 'lucide-react-native/icons/gift';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import {useDevice} from '../../context/services';
import {buildImageUrl} from '../../utils/images';

const size = 76;
const tileColors = [themeColors.emerald, themeColors.rust, themeColors.plum, themeColors.teal];
const dotRingRadius = 32;
const dotSpacing = (2 * Math.PI * dotRingRadius) / 24;

/** An item's photo. Without one it is a medallion, whose colour follows the item's position. */
export function ItemImage({url, itemIndex = 0}: {url?: string; itemIndex?: number}) {
  const {CachedImage} = useDevice();
  const color = tileColors[itemIndex % tileColors.length];
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor: color}]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={dotRingRadius}
          fill="none"
          stroke={colors.accentSubtle}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[0.01, dotSpacing]}
        />
      </Svg>
      <View style={styles.medallion}>
        <Gift color={color} size={26} />
      </View>
      {url ? <CachedImage url={buildImageUrl(url, 'thumbnail')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  medallion: {padding: 12, borderRadius: radii.pill, backgroundColor: colors.accentSubtle},
});
