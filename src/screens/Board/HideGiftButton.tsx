import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import type {ButtonVariant} from '../../components/buttons/buttonAppearance';
import {IconButton} from '../../components/buttons/IconButton';

export interface GiftProps {
  gift: Schemas['BoardGift'];
  /** Absent for a user who cannot manage gifts. */
  onToggleHidden?: (gift: Schemas['BoardGift']) => void;
}

export function HideGiftButton({
  gift,
  onToggleHidden,
  variant,
}: GiftProps & {variant: ButtonVariant}) {
  const {t} = useTranslation();
  if (!onToggleHidden) {
    return null;
  }
  return (
    <IconButton
      icon={gift.hidden ? Eye : EyeOff}
      label={gift.hidden ? t('board.show') : t('board.hide', {name: gift.displayName})}
      variant={variant}
      requiresNetwork
      onPress={() => onToggleHidden(gift)}
    />
  );
}
