import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {spacing} from '../../../constants/layout';

const maxGateNameLength = 60;

interface GateNameSheetProps {
  gateName: string;
  suggestions: string[];
  onChosen: (gateName: string) => void;
  onClose: () => void;
}

export function GateNameSheet({gateName, suggestions, onChosen, onClose}: GateNameSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {gateName}});
  const typedName = form.watch('gateName');
  return (
    <FormSheet
      title={t('ushers.add.gate')}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={values => onChosen(values.gateName.trim().replace(/\s+/g, ' '))}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="gateName"
        label={t('ushers.add.gateName')}
        maxLength={maxGateNameLength}
        selectTextOnFocus
        rules={{validate: value => value.trim() !== '' || t('ushers.add.gateNameRequired')}}
      />
      {suggestions.length > 1 && (
        <View role="radiogroup" style={styles.suggestions}>
          {suggestions.map(name => (
            <FilterPill
              key={name}
              label={name}
              isSelected={name === typedName}
              onPress={() => form.setValue('gateName', name, {shouldValidate: true})}
            />
          ))}
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
