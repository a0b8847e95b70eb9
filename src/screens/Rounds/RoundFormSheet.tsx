import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildRoundRequests} from '../../api/rounds';
import type {Schemas} from '../../api/types';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {useSaveForm} from '../../components/forms/useSaveForm';

interface RoundFormSheetProps {
  eventId: string;
  /** `round` and `onRemove` are absent for a new round. */
  round?: Schemas['Round'];
  onRemove?: () => void;
  onClose: () => void;
}

export function RoundFormSheet({eventId, round, onRemove, onClose}: RoundFormSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {title: round?.title ?? ''}});
  const saveRound = useSaveForm(form, {
    requests: buildRoundRequests(eventId),
    recordId: round?.id,
    convertToInput: values => values,
  });
  return (
    <FormSheet
      title={t(round ? 'rounds.edit.formTitle' : 'rounds.edit.add')}
      form={form}
      submitLabel={t('common.save')}
      secondaryAction={
        onRemove && {
          label: t('common.remove'),
          variant: 'danger',
          requiresNetwork: true,
          onPress: onRemove,
        }
      }
      onSubmit={saveRound}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('rounds.edit.name')}
        hint={t('rounds.edit.nameHint')}
        autoFocus={!round}
      />
    </FormSheet>
  );
}
