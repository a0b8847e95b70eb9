import HandHeart from 'lucide-react-native/icons/hand-heart';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Icon} from '../../../components/graphics/Icon';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, screenPadding, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {PaidHeader, type PaidGiftProps} from './PaidHeader';

/** Replaces the notes in the calm style. */
export function CalmThanks({onSprayAgain, ...headerProps}: PaidGiftProps) {
  const {t} = useTranslation();
  const {event, publicSlug} = headerProps.stack;
  return (
    <Screen
      darkBackground={createEventTheme(event.themeColor).background}
      header={<PaidHeader {...headerProps} title={t('spray.notes.thanks')} />}
      footer={
        publicSlug !== undefined && (
          <Button label={t('spray.notes.giveAgain')} onPress={() => onSprayAgain(publicSlug)} />
        )
      }>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.medallion}>
          <Icon icon={HandHeart} size={60} />
        </View>
        <Text variant="displaySmall" color="textOnDark" align="center">
          {event.title}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: screenPadding,
  },
  medallion: {padding: 30, borderRadius: radii.pill, backgroundColor: colors.accent},
});
