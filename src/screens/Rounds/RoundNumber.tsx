import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';

/** A round's position in the programme, in the shape of an IconBadge. */
export function RoundNumber({index, isNext}: {index: number; isNext?: boolean}) {
  return (
    <View aria-hidden style={[styles.badge, isNext && styles.nextBadge]}>
      <Text
        weight="bold"
        color={isNext ? 'textBrand' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  nextBadge: {backgroundColor: colors.primarySubtle},
});
