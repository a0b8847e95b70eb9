import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildWalkInRequests} from '../../../api/checkIns';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {ListRow} from '../../../components/lists/ListRow';
import {Stepper} from '../../../components/inputs/Stepper';
import type {ScannerCheckpoint} from '../../../db/checkpoint';
import type {ScannerGuest} from '../../../db/scan';

const maxPartySize = 100;

interface WalkInSheetProps {
  eventId: string;
  checkpoint: ScannerCheckpoint;
  onAdded: (guest: ScannerGuest) => Promise<void>;
  onClose: () => void;
}

export function WalkInSheet({eventId, checkpoint, onAdded, onClose}: WalkInSheetProps) {
  const {t} = useTranslation();
  const {kind, subEvent} = checkpoint;
  const subEventInvitations = subEvent.isForEveryone ? undefined : {[subEvent.id]: true};
  const form = useForm({defaultValues: {name: '', phone: '', maxPartySize: 1}});
  const saveGuest = useSaveForm(form, {
    requests: buildWalkInRequests(eventId),
    convertToInput: values => ({...values, subEventInvitations}),
  });
  const {field: partyField} = useController({control: form.control, name: 'maxPartySize'});

  async function addWalkIn() {
    const {id, name, partySize} = await saveGuest(form.getValues());
    await onAdded({id, name, partySize, subEventInvitations, status: 'accepted', scans: []});
  }

  return (
    <FormSheet
      title={t('scanner.walkIn.title')}
      form={form}
      submitLabel={t('scanner.walkIn.submit', {context: kind})}
      onSubmit={addWalkIn}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('scanner.walkIn.name')}
        maxLength={100}
        {...inputPresets.name}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('scanner.walkIn.phone')}
        isOptional
        {...inputPresets.phone}
      />
      <ListRow
        title={t('scanner.walkIn.partySize')}
        action={
          <Stepper
            label={t('scanner.walkIn.partySize')}
            value={partyField.value}
            min={1}
            max={maxPartySize}
            onChange={partyField.onChange}
          />
        }
      />
    </FormSheet>
  );
}
