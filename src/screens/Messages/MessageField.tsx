import Plus from 'lucide-react-native/icons/plus';
import {useRef} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import type {TextFieldProps} from '../../components/inputs/TextField';
import {spacing} from '../../constants/layout';

interface MessageFieldProps
  extends Pick<TextFieldProps, 'maxLength' | 'counter' | 'numberOfLines'> {
  placeholderNames?: ('name' | 'link')[];
}

/** The `message` of the enclosing form, with buttons that insert a placeholder at the cursor. */
export function MessageField({placeholderNames = ['name', 'link'], ...props}: MessageFieldProps) {
  const {t} = useTranslation();
  const {control, getValues, setValue} = useFormContext<{message: string}>();
  const selection = useRef<{start: number; end: number}>(undefined);

  function insertPlaceholder(name: string) {
    const message = getValues('message');
    const {start, end} = selection.current ?? {start: message.length, end: message.length};
    const textBeforeCursor = `${message.slice(0, start).replace(/\S$/, '$& ')}{${name}}`;
    selection.current = {start: textBeforeCursor.length, end: textBeforeCursor.length};
    setValue('message', textBeforeCursor + message.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View style={styles.field}>
      <FormTextField
        {...props}
        control={control}
        name="message"
        label={t('messages.compose.message')}
        placeholder={t('messages.compose.messagePlaceholder')}
        rules={{required: t('messages.compose.messageRequired')}}
        multiline
        onSelectionChange={({nativeEvent}) => (selection.current = nativeEvent.selection)}
      />
      <View style={styles.buttons}>
        {placeholderNames.map(name => (
          <Button
            key={name}
            label={t(`messages.compose.placeholders.${name}`)}
            accessibilityLabel={t(`messages.compose.addPlaceholder.${name}`)}
            icon={Plus}
            variant="outline"
            size="small"
            onPress={() => insertPlaceholder(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
