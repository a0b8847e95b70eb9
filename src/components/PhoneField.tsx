import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PhoneInput from 'react-native-phone-number-input';
import {colors} from '../constants/colors';
import {controlHeight, radii, spacing} from '../constants/layout';
import {fontFamilies, inputTextStyle} from '../constants/typography';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {inputPresets} from './inputPresets';

interface PhoneFieldProps {
  /** Receives the number with its country code. */
  onChange: (phone: string) => void;
  error?: string;
  onSubmit?: () => void;
}

/** A phone number input with a country picker. */
export function PhoneField({onChange, error, onSubmit}: PhoneFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function reportNumber(prefixedNumber: string) {
    // A pasted number can have its own country code, which replaces the picker's.
    onChange(
      prefixedNumber.replace(/^\+\d+\s*\+/, '+').replace(/^\+234234(?=(\s*\d){10})/, '+234'),
    );
  }

  return (
    <View style={styles.field}>
      <PhoneInput
        defaultCode="NG"
        placeholder={t('common.contact.phonePlaceholder')}
        onChangeFormattedText={reportNumber}
        renderDropdownImage={<Icon icon={ChevronDown} size={16} color="textSecondary" />}
        // React 19 ignores the defaultProps on which the library's own flag button depends.
        countryPickerProps={{
          renderFlagButton: undefined,
          theme: {flagSizeButton: 20, fontFamily: fontFamilies.regular},
        }}
        textInputProps={{
          ...inputPresets.phone,
          'aria-label': t('common.contact.phoneLabel'),
          placeholderTextColor: colors.textSecondary,
          onSubmitEditing: onSubmit,
          onFocus: () => setIsFocused(true),
          onBlur: () => setIsFocused(false),
        }}
        containerStyle={[
          styles.container,
          error ? styles.invalid : null,
          isFocused && styles.focused,
        ]}
        flagButtonStyle={styles.flagButton}
        textContainerStyle={styles.textContainer}
        codeTextStyle={styles.countryCode}
        textInputStyle={styles.input}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  container: {
    width: '100%',
    height: controlHeight,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  invalid: {borderColor: colors.error},
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
    outlineColor: colors.textBrand,
  },
  flagButton: {width: 72, paddingLeft: spacing.sm},
  textContainer: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  countryCode: {fontFamily: fontFamilies.semibold, fontWeight: 'normal', color: colors.textPrimary},
  input: {...inputTextStyle, minWidth: 0, height: '100%'},
});
