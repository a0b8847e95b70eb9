import Smartphone from 'lucide-react-native/icons/smartphone';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {illustrations} from '../../../assets/illustrations';
import {Icon} from '../../../components/graphics/Icon';
import {QrCode} from '../../../components/graphics/QrCode';
import {colors} from '../../../constants/colors';
import {radii} from '../../../constants/layout';
import {canvasLayout} from './canvasLayout';
import {CanvasText} from './CanvasText';

const urlTextProps = {
  size: 40,
  lineHeight: 48,
  fitWidth: 440,
  weight: 'bold',
  color: 'textPrimary',
} as const;

interface QrPanelProps {
  settings: Schemas['BoardSettings'];
  hasFund: boolean;
}

export const QrPanel = memo(function QrPanelView({settings, hasFund}: QrPanelProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.panel}>
      <CanvasText isDisplay size={69} lineHeight={80} color="textPrimary" style={styles.title}>
        {t(hasFund ? 'board.bigScreen.scanToGive' : 'board.bigScreen.scanToSpray')}
      </CanvasText>
      <View style={styles.code}>
        <QrCode value={settings.giftUrl} size={382} label={t('board.bigScreen.qrCode')} />
      </View>
      <CanvasText {...urlTextProps}>{new URL(settings.giftUrl).host}</CanvasText>
      <CanvasText {...urlTextProps}>{`/s/${settings.publicSlug}${
        hasFund ? '/gifts' : ''
      }`}</CanvasText>
      <View style={styles.pill}>
        <Icon icon={Smartphone} size={36} />
        <CanvasText size={34} color="textPrimary">
          {t('board.bigScreen.noAppNeeded')}
        </CanvasText>
      </View>
    </View>
  );
});

export function ClosedPanel({reason}: {reason?: string}) {
  const {t} = useTranslation();
  const textProps = {color: 'textPrimary', align: 'center', numberOfLines: 2} as const;
  return (
    <View style={[styles.panel, styles.closedPanel]}>
      <Image
        aria-hidden
        source={illustrations.gifts}
        resizeMode="contain"
        style={styles.illustration}
      />
      <CanvasText {...textProps} isDisplay size={88} lineHeight={96}>
        {t('board.closed')}
      </CanvasText>
      <CanvasText {...textProps} size={34} weight="regular">
        {reason ?? ''}
      </CanvasText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: canvasLayout.qrPanelWidth,
    alignItems: 'center',
    paddingVertical: 40,
    borderRadius: canvasLayout.radius,
    backgroundColor: colors.surface,
  },
  // The code's quiet zone overlaps the title's descenders.
  title: {zIndex: 1},
  code: {marginTop: -12, marginBottom: -18},
  pill: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 'auto',
    paddingHorizontal: 32,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  closedPanel: {justifyContent: 'center', gap: 20, paddingHorizontal: 40},
  illustration: {width: 412, height: 317},
});
