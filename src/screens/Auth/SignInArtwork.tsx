import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Cover} from '../../components/covers/Cover';
import {Pattern} from '../../components/covers/Pattern';
import {Sparkle} from '../../components/graphics/Sparkle';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, shadows} from '../../constants/layout';
import {themeColors} from '../../constants/themes';

const artworkWidth = 340;
const artworkHeight = 310;

/** Three fanned invitation cards, scaled to the height that the screen has left. */
export function SignInArtwork() {
  const {t} = useTranslation();
  const [scale, setScale] = useState(1);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({nativeEvent: {layout}}) =>
        setScale(Math.min(1, layout.width / artworkWidth, layout.height / artworkHeight))
      }>
      <View style={[styles.artwork, {transform: [{scale}]}]}>
        <View style={[styles.card, styles.sideCard, styles.leftCard]}>
          <Pattern pattern="aso-oke-stripe" themeColor={themeColors.wine} tileSize={170} />
        </View>
        <View style={[styles.card, styles.sideCard, styles.rightCard]}>
          <Pattern pattern="adire-grid" themeColor={themeColors.emerald} tileSize={160} />
        </View>
        <Cover
          branding={{themeColor: themeColors.indigo, coverPattern: 'adire-rings'}}
          minHeight={270}
          tileSize={172}
          style={[styles.card, styles.frontCard]}>
          <Text variant="displayMedium" color="textOnDark" align="center" allowFontScaling={false}>
            {t('auth.artworkTitle')}
          </Text>
          <Text weight="semibold" color="accent" align="center" allowFontScaling={false}>
            {t('auth.artworkCaption')}
          </Text>
        </Cover>
        <Sparkle size={24} color="accent" top={0} left={8} />
        <Sparkle size={18} color="primary" top={-6} right={12} />
        <Sparkle size={16} color="primary" bottom={0} left={10} />
        <Sparkle size={22} color="accent" bottom={2} right={4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, minHeight: 72, alignItems: 'center', justifyContent: 'center'},
  artwork: {
    position: 'absolute',
    width: artworkWidth,
    height: artworkHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.cover,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  frontCard: {width: 196},
  sideCard: {position: 'absolute', width: 150, height: 224},
  leftCard: {left: 14, transform: [{rotate: '-11deg'}]},
  rightCard: {right: 14, transform: [{rotate: '11deg'}]},
});
