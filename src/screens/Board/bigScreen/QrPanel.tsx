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
import {CanvasLine, CanvasText} from './CanvasText';

const urlTextProps = {size: 36, lineHeight: 44, width: 430, color: 'textPrimary'} as const;

interface QrPanelProps {
  settings: Schemas['BoardSettings'];
  hasFund: boolean;
}

export const QrPanel = memo(function QrPanelView({settings, hasFund}: QrPanelProps) {
  const {t} = useTranslation();
  const isSpraying = !hasFund && settings.giftStyle === 'festive';
  const path = `/s/${settings.publicSlug}${hasFund ? '/gifts' : ''}`;
  return (
    <View style={styles.panel}>
      <CanvasText isDisplay size={66} lineHeight={72} color="textPrimary" style={styles.title}>
        {t(isSpraying ? 'board.bigScreen.scanToSpray' : 'board.bigScreen.scanToGive')}
      </CanvasText>
      <View style={styles.code}>
        <QrCode value={settings.giftUrl} size={385} label={t('board.bigScreen.qrCode')} />
      </View>
      <CanvasLine {...urlTextProps}>{new URL(settings.giftUrl).host}</CanvasLine>
      <CanvasLine {...urlTextProps}>{path}</CanvasLine>
      {!settings.transferAccount && (
        <View style={styles.pill}>
          <Icon icon={Smartphone} size={36} />
          <CanvasText size={32} color="textPrimary">
            {t('board.bigScreen.noAppNeeded')}
          </CanvasText>
        </View>
      )}
    </View>
  );
});

export function ClosedPanel({reason}: {reason?: string}) {
  const {t} = useTranslation();
  const textProps = {color: 'textPrimary', align: 'center'} as const;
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
  panel: {alignItems: 'center'},
  // The code's quiet zone overlaps the title's descenders.
  title: {zIndex: 1},
  code: {marginTop: -12, marginBottom: -18},
  pill: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 40,
    paddingHorizontal: 32,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSubtle,
  },
  closedPanel: {justifyContent: 'center', gap: 20, paddingHorizontal: 40},
  illustration: {width: 392, height: 302},
});
