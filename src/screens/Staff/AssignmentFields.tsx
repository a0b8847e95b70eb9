import Crown from 'lucide-react-native/icons/crown';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/types';
import {FormTextField} from '../../components/forms/FormTextField';
import {OptionList} from '../../components/inputs/OptionList';
import {Text} from '../../components/text/Text';

export type AssignmentValues = Required<Schemas['StaffChanges']>;

const roles = [
  {value: 'checker', icon: ScanLine},
  {value: 'vendor_manager', icon: Store},
  {value: 'treasurer', icon: HandCoins},
  {value: 'co_host', icon: Crown},
] as const;

export function AssignmentFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<AssignmentValues>();
  const {field} = useController({control, name: 'role'});
  const options = roles.map(role => ({
    ...role,
    label: t(`events.roles.${role.value}`),
    caption: t(`staff.roleCaptions.${role.value}`),
  }));

  return (
    <>
      <View>
        <Text weight="semibold">{t('staff.roleLabel')}</Text>
        <OptionList options={options} value={field.value} onChange={field.onChange} />
      </View>
      <FormTextField
        control={control}
        name="responsibility"
        label={t('staff.responsibility')}
        placeholder={t('staff.responsibilityPlaceholder')}
        isOptional
      />
    </>
  );
}
