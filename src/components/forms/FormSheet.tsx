import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {FormProvider, useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {Button, type ButtonProps} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {Sheet} from '../overlays/Sheet';
import {useOverlay} from '../overlays/useOverlay';
import {createSubmitHandler} from './createSubmitHandler';
import {DiscardDialog} from './DiscardDialog';
import {FormError} from './FormError';
import {OfflineNotice} from './OfflineNotice';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSubmit: (values: Values) => Promise<unknown> | void;
  onClose: () => void;
  /** A second button, such as Remove. Its `onPress` runs after the sheet has closed. */
  secondaryAction?: ButtonProps;
  requiresNetwork?: boolean;
  /** Renders a dialog above the sheet, for a confirmation that can close the sheet. */
  renderDialog?: (closeSheet: () => void) => ReactNode;
}

/** A Sheet with a form. It asks before it discards edits. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  secondaryAction,
  requiresNetwork = true,
  renderDialog,
  children,
}: PropsWithChildren<FormSheetProps<Values>>) {
  const overlay = useOverlay(onClose);
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = createSubmitHandler(form, async values => {
    await onSubmit(values);
    overlay.close();
  });

  const footer = (
    <>
      {requiresNetwork && <OfflineNotice />}
      <FormError control={form.control} />
      <ButtonRow>
        {secondaryAction && (
          <Button
            variant="outline"
            {...secondaryAction}
            onPress={() => overlay.close(secondaryAction.onPress)}
          />
        )}
        <Button
          label={submitLabel}
          requiresNetwork={requiresNetwork}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      overlay={overlay}
      title={title}
      footer={footer}
      onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : undefined}>
      <FormProvider {...form}>{children}</FormProvider>
      {renderDialog?.(() => overlay.close())}
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={() => overlay.close()}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
