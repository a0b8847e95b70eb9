import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/layout';
import {FieldError} from '../inputs/FieldError';
import {FilterPill} from '../inputs/FilterPill';
import {Text} from '../text/Text';

interface FormPillFieldProps {
  name: string;
  label: string;
  options: {value: string; label: string; count?: number}[];
}

/** Edits a list of chosen values in the surrounding form. */
export function FormPillField({name, label, options}: FormPillFieldProps) {
  const {field, fieldState} = useController<Record<string, string[]>, string>({name});
  if (options.length === 0) {
    return <FieldError message={fieldState.error?.message} />;
  }

  function toggleValue(value: string) {
    const others = field.value.filter(chosen => chosen !== value);
    field.onChange(field.value.includes(value) ? others : [...others, value]);
  }

  return (
    <View>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {label}
      </Text>
      <View style={styles.pills}>
        {options.map(({value, ...option}) => (
          <FilterPill
            key={value}
            {...option}
            role="checkbox"
            isSelected={field.value.includes(value)}
            onPress={() => toggleValue(value)}
            style={styles.pill}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  pill: {maxWidth: '100%'},
});
