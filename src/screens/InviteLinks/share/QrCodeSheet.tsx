import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {QrCode} from '../../../components/graphics/QrCode';
import {RingOrnament} from '../../../components/graphics/RingOrnament';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {Text} from '../../../components/text/Text';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {removeUrlScheme} from '../../../utils/text';

interface QrCodeSheetProps {
  event: Schemas['Event'];
  url: string;
  onClose: () => void;
}

export function QrCodeSheet({event: {title, themeColor}, url, onClose}: QrCodeSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={t('inviteLinks.qrCode.title')} caption={title}>
      <View style={[styles.card, {backgroundColor: createEventTheme(themeColor).background}]}>
        <View style={styles.code}>
          <RingOrnament position="left" themeColor={themeColor} />
          <RingOrnament position="right" themeColor={themeColor} />
          <QrCode value={url} size={180} label={t('inviteLinks.qrCode.label')} />
        </View>
        <Text weight="semibold" color="textOnDark" align="center" selectable style={styles.url}>
          {removeUrlScheme(url)}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.cover,
    overflow: 'hidden',
  },
  code: {justifyContent: 'center'},
  url: {marginHorizontal: spacing.lg},
});
