import HandCoins from 'lucide-react-native/icons/hand-coins';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Pattern} from '../../../components/covers/Pattern';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {themeColors} from '../../../constants/themes';

const swatches = [
  {pattern: 'aso-oke-stripe', themeColor: themeColors.bronze, position: 'left'},
  {pattern: 'lace', themeColor: themeColors.indigo, position: 'middle'},
  {pattern: 'akwete-weave', themeColor: themeColors.wine, position: 'right'},
] as const;

const positionStyles = {
  left: {transform: [{translateY: 8}, {rotate: '-10deg'}]},
  middle: {zIndex: 1, marginHorizontal: -spacing.xxxl},
  right: {transform: [{translateY: 8}, {rotate: '10deg'}]},
} satisfies Record<string, ViewStyle>;

const steps = [
  {name: 'order', icon: ShoppingBag, tone: 'warning'},
  {name: 'pay', icon: HandCoins, tone: 'success'},
  {name: 'collect', icon: ScanLine, tone: 'info'},
] as const;

/** The empty state of a shop that has never had a product. */
export function ShopIntroduction() {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.swatches}>
        {swatches.map(({pattern, themeColor, position}) => (
          <View key={position} style={[styles.swatch, positionStyles[position]]}>
            <Pattern pattern={pattern} themeColor={themeColor} tileSize={132} />
          </View>
        ))}
      </View>
      <Text role="heading" variant="displayMedium" align="center">
        {t('shop.introduction.title')}
      </Text>
      <Card hasRows>
        <DividedRows>
          {steps.map(({name, icon, tone}) => (
            <ListRow
              key={name}
              title={t(`shop.introduction.${name}.title`)}
              caption={t(`shop.introduction.${name}.caption`)}
              leading={<IconBadge icon={icon} tone={tone} />}
            />
          ))}
        </DividedRows>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: spacing.xl},
  swatches: {flexDirection: 'row', justifyContent: 'center'},
  swatch: {
    width: 104,
    height: 140,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
