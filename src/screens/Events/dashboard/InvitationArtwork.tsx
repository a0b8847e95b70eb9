import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {CoverArt} from '../../../components/covers/CoverArt';
import {Pattern} from '../../../components/covers/Pattern';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {useDevice} from '../../../context/services';

const tileSize = 96;

/** Two overlapping miniatures of the event's invitation. */
export function InvitationArtwork({event}: {event: Schemas['Event']}) {
  const {Gradient} = useDevice();
  const {background} = createEventTheme(event.themeColor);
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={[styles.card, styles.backCard]}>
        <Pattern pattern={event.coverPattern} themeColor={event.themeColor} tileSize={tileSize} />
      </View>
      <View style={[styles.card, styles.frontCard]}>
        <CoverArt branding={event} tileSize={tileSize} />
        <View style={styles.fade}>
          <Gradient colors={[`${background}00`, background]} />
        </View>
        <View style={[styles.caption, {backgroundColor: background}]}>
          <Text
            variant="displaySmall"
            color="textOnDark"
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.title}>
            {event.title}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {width: 118, height: 116},
  card: {
    position: 'absolute',
    width: 88,
    height: 112,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.badge,
  },
  backCard: {top: 2, left: 6, transform: [{rotate: '-8deg'}]},
  frontCard: {top: 2, right: 2, transform: [{rotate: '6deg'}]},
  fade: {height: spacing.xl},
  caption: {paddingHorizontal: spacing.xs, paddingBottom: spacing.sm},
  title: {fontSize: 14, lineHeight: 17},
});
