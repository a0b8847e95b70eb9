import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUpdateProfile} from '../../api/auth';
import {Button} from '../../components/buttons/Button';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {FormError} from '../../components/forms/FormError';
import {FormTextField} from '../../components/forms/FormTextField';
import {inputPresets} from '../../components/inputs/inputPresets';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';

export function EnterNameScreen() {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {displayName: ''}});
  const submitForm = createSubmitHandler(form, useUpdateProfile().mutateAsync);

  return (
    <Screen
      footer={
        <Button
          label={t('common.continue')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <View>
          <EmptyState
            illustration="guests"
            title={t('auth.name.title')}
            message={t('auth.name.message')}
          />
        </View>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.name.label')}
          autoComplete="name"
          onSubmitEditing={submitForm}
          {...inputPresets.name}
        />
        <FormError control={form.control} />
      </ScrollContent>
    </Screen>
  );
}
