import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';

const medalColors = [colors.accent, colors.textOnDarkSecondary, colors.primary];

interface RankBadgeProps {
  /** 1 for the leader. */
  rank: number;
  size: number;
  fontSize: number;
}

export function RankBadge({rank, size, fontSize}: RankBadgeProps) {
  const medalColor = medalColors[rank - 1];
  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor: medalColor}]}>
      <Text
        weight="bold"
        color={medalColor ? 'textPrimary' : 'textOnDark'}
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.25}}>
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
