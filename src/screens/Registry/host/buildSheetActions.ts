import type {RegistryEntry} from '../../../api/registry';
import type {ButtonProps} from '../../../components/buttons/Button';
import {i18n} from '../../../locales/i18n';

export interface EntrySheetProps {
  eventId: string;
  onRemove: (entry: RegistryEntry) => void;
  onClose: () => void;
}

/** Returns the buttons of the FormSheet that edits `entry`, or that creates one when it is undefined. */
export function buildSheetActions(
  entry: RegistryEntry | undefined,
  onRemove: EntrySheetProps['onRemove'],
): {submitLabel: string; secondaryAction?: ButtonProps} {
  if (entry?.isArchived) {
    return {submitLabel: i18n.t('registry.restore')};
  }
  return {
    submitLabel: i18n.t('common.save'),
    secondaryAction: entry && {
      label: i18n.t('common.remove'),
      variant: 'danger',
      requiresNetwork: true,
      onPress: () => onRemove(entry),
    },
  };
}
