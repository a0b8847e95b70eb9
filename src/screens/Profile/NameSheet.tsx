import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useUpdateProfile} from '../../api/auth';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {inputPresets} from '../../components/inputs/inputPresets';
import {useCurrentUser} from '../../context/services';

export function NameSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useForm({defaultValues: {displayName: useCurrentUser().displayName}});
  return (
    <FormSheet
      title={t('profile.editName')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={updateProfile.mutateAsync}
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
