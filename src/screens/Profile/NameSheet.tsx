import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useUpdateProfile} from '../../api/auth';
import type {RecordRequests} from '../../api/RecordSaver';
import type {Schemas} from '../../api/types';
import {FormSheet} from '../../components/forms/FormSheet';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {FormTextField} from '../../components/forms/FormTextField';
import {inputPresets} from '../../components/inputs/inputPresets';
import {useCurrentUser} from '../../context/services';

export function NameSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const updateProfile = useUpdateProfile();
  const {id, displayName} = useCurrentUser();
  const form = useForm({defaultValues: {displayName}});
  const requests: RecordRequests<Schemas['ProfileChanges'], void> = {
    update: (_api, _id, changes) => updateProfile.mutateAsync(changes),
  };
  const saveName = useSaveForm(form, {
    requests,
    recordId: id,
    convertToInput: values => values,
  });
  return (
    <FormSheet
      title={t('profile.editName')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveName}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.name.label')}
        {...inputPresets.name}
      />
    </FormSheet>
  );
}
