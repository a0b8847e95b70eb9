import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {QrCode} from '../../../components/graphics/QrCode';
import {Text} from '../../../components/text/Text';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {removeUrlScheme} from '../../../utils/text';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {useIsLargeText} from '../../../utils/useIsLargeText';
import {useCopyLink} from '../../../components/buttons/useCopyLink';

interface SprayLinkCardProps {
  config: Schemas['SprayConfig'];
  themeColor: Schemas['ThemeColor'];
}

export function SprayLinkCard({config: {sprayUrl, giftStyle}, themeColor}: SprayLinkCardProps) {
  const {t} = useTranslation();
  const copyLink = useCopyLink(sprayUrl);
  const codeSize = useIsCompactWidth() ? 84 : 100;
  const isStacked = useIsLargeText();
  const backgroundColor = createEventTheme(themeColor).background;
  return (
    <View style={[styles.card, !isStacked && styles.row, {backgroundColor}]}>
      <QrCode
        value={sprayUrl}
        size={codeSize}
        label={t('spray.setup.qrCode', {context: giftStyle})}
      />
      <View style={styles.texts}>
        <Text variant="displaySmall" color="textOnDark">
          {t('spray.setup.scan', {context: giftStyle})}
        </Text>
        <Text variant="caption" color="textOnDarkSecondary" selectable style={styles.url}>
          {removeUrlScheme(sprayUrl)}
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
  card: {gap: spacing.md, padding: spacing.md, borderRadius: radii.cover},
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs},
  url: {alignSelf: 'stretch'},
});
