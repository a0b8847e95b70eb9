import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSetSubEventGuests, useSubEventSummaries} from '../../../api/subEvents';
import {FormSheet} from '../../../components/forms/FormSheet';
import {OptionList} from '../../../components/inputs/OptionList';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {toPluralValues} from '../../Guests/guestLabels';
import {convertSubEventToChoice} from '../sessionLabels';

const modes = ['invite', 'exclude'] as const;

interface SelectionSessionSheetProps {
  eventId: string;
  guestIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

/** Invites the selected guests to one sub-event, or leaves them out of it. */
export function SelectionSessionSheet({
  eventId,
  guestIds,
  onSaved,
  onClose,
}: SelectionSessionSheetProps) {
  const {t} = useTranslation();
  const choices = useSubEventSummaries(eventId).map(convertSubEventToChoice);
  const [mode, setMode] = useState<(typeof modes)[number]>('invite');
  const [subEventId, setSubEventId] = useState(choices[0]?.value ?? eventId);
  const setGuests = useSetSubEventGuests(eventId, subEventId);
  const form = useForm();

  async function submitSelection() {
    const {changedCount} = await setGuests.mutateAsync({guestIds, isInvited: mode === 'invite'});
    const title = choices.find(choice => choice.value === subEventId)?.title;
    showSuccessToast(
      t(`sessions.selection.done.${mode}`, {...toPluralValues(changedCount), title}),
    );
    onSaved();
  }

  return (
    <FormSheet
      title={t('sessions.selection.title', toPluralValues(guestIds.length))}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitSelection}
      onClose={onClose}>
      <SegmentedControl
        options={modes.map(value => ({value, label: t(`sessions.selection.modes.${value}`)}))}
        value={mode}
        onChange={setMode}
      />
      <OptionList
        options={choices.map(({title, ...choice}) => ({...choice, label: title}))}
        value={subEventId}
        onChange={setSubEventId}
      />
    </FormSheet>
  );
}
