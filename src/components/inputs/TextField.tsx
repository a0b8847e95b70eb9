import {useImperativeHandle, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors} from '../../constants/colors';
import {controlHeight, radii, spacing} from '../../constants/layout';
import {fontFamilies, inputTextStyle, typography} from '../../constants/typography';
import {FieldError} from './FieldError';
import {Text} from '../text/Text';
import {useAutoFocus} from './useAutoFocus';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isOptional?: boolean;
  /** Shown at the end of the label line, such as "22/140". */
  counter?: string;
  hint?: string;
  error?: string;
  /** For the amount that a form is about. */
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isOptional,
  counter,
  hint,
  error,
  isLarge,
  autoFocus,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useAutoFocus(autoFocus);
  useImperativeHandle(ref, () => inputRef.current!, [inputRef]);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text weight="semibold" style={styles.label}>
          {label}
          {isOptional && <Text color="textSecondary"> {t('common.optional')}</Text>}
        </Text>
        {counter ? (
          <Text variant="caption" color="textSecondary">
            {counter}
          </Text>
        ) : null}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textBrand}
        maxFontSizeMultiplier={isLarge ? 1.2 : 2}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isLarge && styles.large,
          inputProps.multiline && styles.multiline,
          error ? styles.invalid : null,
          isFocused && styles.focused,
        ]}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labels: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  label: {flexGrow: 1, maxWidth: '100%'},
  input: {
    ...inputTextStyle,
    minHeight: controlHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  large: {
    paddingVertical: spacing.xs,
    fontFamily: fontFamilies.bold,
    fontSize: typography.headingLarge.fontSize,
  },
  multiline: {minHeight: 88, maxHeight: 180, paddingTop: 14, textAlignVertical: 'top'},
  invalid: {borderColor: colors.error},
  focused: {outlineWidth: 2, outlineOffset: -1, outlineColor: colors.textBrand},
});
