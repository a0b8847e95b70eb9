import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {useSetHidden, type HidingTarget} from '../../../api/board';
import type {Schemas} from '../../../api/types';
import type {SheetAction} from '../../../components/overlays/ActionSheet';
import {showErrorToast, showSuccessToast} from '../../../components/overlays/Toast';
import {getGiverName} from '../giftLabels';

function getActionName({hidden, isNameHidden}: Schemas['Gift']) {
  if (isNameHidden) {
    return 'restoreName';
  }
  return hidden ? 'restore' : 'hide';
}

/** Returns the action that hides `gift`, or restores it or its hidden name. */
export function useHidingAction(gift: Schemas['Gift']): SheetAction {
  const {t} = useTranslation();
  const setHidden = useSetHidden(gift.eventId);
  const displayName = getGiverName(gift);
  const actionName = getActionName(gift);
  const target: HidingTarget = gift.isNameHidden
    ? {type: 'name', displayName}
    : {type: 'gift', giftId: gift.id, displayName, message: gift.message ?? ''};

  // It runs after the sheet has unmounted, when the callbacks of `mutate` no longer would.
  function toggleHidden() {
    setHidden
      .mutateAsync({target, hidden: !gift.hidden})
      .then(() => showSuccessToast(t(`giftBook.actions.${actionName}.result`)), showErrorToast);
  }

  return {
    label: t(`giftBook.actions.${actionName}.label`),
    caption: t(`giftBook.actions.${actionName}.caption`, {name: displayName}),
    icon: gift.hidden ? Eye : EyeOff,
    requiresNetwork: true,
    onPress: toggleHidden,
  };
}
