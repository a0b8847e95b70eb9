import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {DiscardDialog} from './DiscardDialog';

/** Asks before a screen with unsaved edits is left. A submit handler may navigate freely. */
export function DiscardGuard<Values extends FieldValues>({control}: {control: Control<Values>}) {
  const navigation = useNavigation();
  const {isDirty, isSubmitting} = useFormState({control});
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitting, ({data}) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
