import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useImportGuests} from '../../../api/guests';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import type {PickedFile} from '../../../device/types';
import type {ScreenProps} from '../../../navigation/types';
import {ImportSteps} from './ImportSteps';
import {SourceStep} from './SourceStep';
import type {ImportSource} from './useImportDraft';

export function ImportGuestsScreen({route}: ScreenProps<'ImportGuests'>) {
  const {eventId} = route.params;
  const previewImport = useImportGuests(eventId, {dryRun: true});
  const {control} = useForm({defaultValues: {pastedText: ''}});
  const [source, setSource] = useState<ImportSource>();

  async function loadSource(file: PickedFile) {
    setSource({file, preview: await previewImport.mutateAsync({file, choices: {}})});
  }

  if (source) {
    return <ImportSteps eventId={eventId} source={source} onClose={() => setSource(undefined)} />;
  }
  return (
    <>
      <SourceStep eventId={eventId} control={control} onPreview={loadSource} />
      <DiscardGuard control={control} />
    </>
  );
}
