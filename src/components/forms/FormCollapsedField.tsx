import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/layout';
import {TextButton, type TextButtonProps} from '../buttons/TextButton';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

interface FormCollapsedFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  expandButton: Pick<TextButtonProps, 'label' | 'accessibilityLabel'>;
}

/** An optional FormTextField that is one button until it is pressed or has a value. */
export function FormCollapsedField<Values extends FieldValues>({
  expandButton,
  ...props
}: FormCollapsedFieldProps<Values>) {
  const value = useWatch({control: props.control, name: props.name});
  const [hasInitialValue] = useState(Boolean(value));
  const [isExpanded, setIsExpanded] = useState(hasInitialValue);
  if (isExpanded) {
    return <FormTextField {...props} isOptional autoFocus={!hasInitialValue} />;
  }
  return (
    <View style={styles.buttonRow}>
      <TextButton {...expandButton} icon={Plus} onPress={() => setIsExpanded(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttonRow: {alignItems: 'flex-start', marginVertical: -spacing.sm},
});
