import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import type {HidingTarget} from '../../api/board';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/indicators/Notice';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {i18n} from '../../locales/i18n';
import type {Hiding} from './useHiding';

interface TargetProps {
  target: HidingTarget;
  hiding: Hiding;
}

/** The message tells apart two gifts under one name. */
function describeTarget(target: HidingTarget): string {
  return target.type === 'gift' && target.message
    ? i18n.t('board.quotedMessage', {message: target.message})
    : i18n.t(`board.hiding.${target.type}.detail`);
}

export function HiddenNotice({target, hiding}: TargetProps) {
  const {t} = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon={EyeOff}
      title={t(`board.hiding.${target.type}.result`, {name: target.displayName})}
      message={describeTarget(target)}
      trailing={
        <Button
          label={t('board.hiding.undo')}
          variant="outline"
          size="small"
          requiresNetwork
          isLoading={hiding.isPending}
          onPress={() => hiding.restoreTarget(target)}
        />
      }
    />
  );
}

export function MovedRowDialog({target, hiding, onClose}: TargetProps & {onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t(`board.hiding.${target.type}.question`, {name: target.displayName})}
      message={`${describeTarget(target)}\n\n${t('board.hiding.moved')}`}
      confirmLabel={t('board.hiding.confirm')}
      onConfirmed={() => hiding.hideTarget(target)}
      onClose={onClose}
    />
  );
}
