import Smartphone from 'lucide-react-native/icons/smartphone';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {illustrations} from '../../../assets/illustrations';
import {Icon} from '../../../components/Icon';
import {QrCode} from '../../../components/QrCode';
import {colors} from '../../../constants/colors';
import {radii} from '../../../constants/layout';
import {stageLayout} from './stageLayout';
import {StageText} from './StageText';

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
      <StageText isDisplay size={69} lineHeight={80} color="textPrimary">
        {t(hasFund ? 'board.bigScreen.scanToGive' : 'board.bigScreen.scanToSpray')}
      </StageText>
      <View style={styles.code}>
        <QrCode value={settings.giftUrl} size={382} label={t('board.bigScreen.qrCode')} />
      </View>
      <StageText {...urlTextProps}>{new URL(settings.giftUrl).host}</StageText>
      <StageText {...urlTextProps}>{`/s/${settings.publicSlug}${
        hasFund ? '/gifts' : ''
      }`}</StageText>
      <View style={styles.pill}>
        <Icon icon={Smartphone} size={36} />
        <StageText size={34} color="textPrimary">
          {t('board.bigScreen.noAppNeeded')}
        </StageText>
      </View>
    </View>
  );
});

export function ClosedPanel() {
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
      <StageText {...textProps} isDisplay size={88} lineHeight={96}>
        {t('board.closed')}
      </StageText>
      <StageText {...textProps} size={34} weight="regular">
        {t('board.bigScreen.closedMessage')}
      </StageText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: stageLayout.qrPanelWidth,
    alignItems: 'center',
    paddingVertical: 40,
    borderRadius: stageLayout.radius,
    backgroundColor: colors.surface,
  },
  code: {marginTop: -12, marginBottom: -18, zIndex: -1},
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
