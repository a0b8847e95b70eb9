import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useImportGuests} from '../../../api/guests';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {showSuccessToast} from '../../../components/overlays/Toast';
import type {PickedFile} from '../../../device/types';
import type {ScreenProps} from '../../../navigation/types';
import {toPluralValues} from '../guestLabels';
import {PreviewStep} from './PreviewStep';
import {SourceStep, type ImportPreview} from './SourceStep';

export function ImportGuestsScreen({route, navigation}: ScreenProps<'ImportGuests'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const importGuests = useImportGuests(eventId, {dryRun: false});
  const form = useForm({defaultValues: {pastedText: ''}});
  const {isSubmitting, errors} = form.formState;
  const [preview, setPreview] = useState<ImportPreview>();

  async function importFile(file: PickedFile) {
    const {createdCount} = await importGuests.mutateAsync(file);
    showSuccessToast(t('guests.import.done', toPluralValues(createdCount)));
    navigation.goBack();
  }

  function closePreview() {
    form.clearErrors();
    setPreview(undefined);
  }

  usePreventRemove(preview !== undefined && !isSubmitting, closePreview);

  return (
    <>
      {preview ? (
        <PreviewStep
          preview={preview}
          isImporting={isSubmitting}
          errorMessage={errors.root?.message}
          onImport={createSubmitHandler(form, () => importFile(preview.file))}
          onBack={closePreview}
        />
      ) : (
        <SourceStep eventId={eventId} control={form.control} onPreview={setPreview} />
      )}
      {!preview && <DiscardGuard control={form.control} />}
    </>
  );
}
