import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useButtonAppearance} from '../../../components/buttons/buttonAppearance';
import type {IconButtonProps} from '../../../components/buttons/IconButton';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import type {LinkProps} from './linkProps';
import {useLinkActions} from './useLinkActions';

export function ShareTiles({link, onOpenOverlay}: LinkProps) {
  const {t} = useTranslation();
  const actions = useLinkActions(link);
  return (
    <View style={styles.tiles}>
      <ShareTile icon={Copy} label={t('inviteLinks.actions.copy')} onPress={actions.copyLink} />
      <ShareTile
        icon={QrCode}
        label={t('inviteLinks.actions.qrCode')}
        onPress={() => onOpenOverlay('qrCode', link)}
      />
      <ShareTile
        icon={Smartphone}
        label={t('inviteLinks.actions.story')}
        requiresNetwork
        isLoading={actions.isLoadingStory}
        onPress={actions.shareStory}
      />
    </View>
  );
}

function ShareTile({icon, label, onPress, ...state}: Omit<IconButtonProps, 'variant'>) {
  const {isPressDisabled, foreground, surfaceStyle} = useButtonAppearance('tonal', state);
  return (
    <Touchable
      aria-label={label}
      aria-busy={state.isLoading}
      disabled={isPressDisabled}
      onPress={() => onPress()}
      style={[styles.tile, surfaceStyle]}>
      {state.isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} />
      )}
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        color={isPressDisabled ? 'textSecondary' : 'textPrimary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
});
