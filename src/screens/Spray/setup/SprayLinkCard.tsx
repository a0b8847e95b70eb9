import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {QrCode} from '../../../components/graphics/QrCode';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {RingOrnament} from '../../../components/graphics/RingOrnament';
import {useCopyLink} from './useCopyLink';

export function SprayLinkCard({url, themeColor}: {url: string; themeColor: Schemas['ThemeColor']}) {
  const {t} = useTranslation();
  const copyLink = useCopyLink(url);
  return (
    <View style={[styles.card, {backgroundColor: createEventTheme(themeColor).background}]}>
      <View style={styles.code}>
        <RingOrnament position="left" themeColor={themeColor} />
        <RingOrnament position="right" themeColor={themeColor} />
        <QrCode value={url} size={150} label={t('spray.setup.qrCode')} />
      </View>
      <View style={styles.link}>
        <Text weight="semibold" numberOfLines={2} selectable style={styles.url}>
          {url.replace(/^https?:\/\//, '')}
        </Text>
        <Button
          label={t('spray.setup.copy')}
          icon={Copy}
          variant="tonal"
          size="small"
          onPress={copyLink}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.lg, borderRadius: radii.cover, overflow: 'hidden'},
  code: {justifyContent: 'center'},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.md,
    paddingVertical: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  url: {flex: 1, minWidth: 0},
});
