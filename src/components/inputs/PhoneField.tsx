import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import PhoneInput from 'react-native-phone-number-input';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/colors';
import {controlHeight, minTouchSize, radii, screenPadding, spacing} from '../../constants/layout';
import {fontFamilies, inputTextStyle} from '../../constants/typography';
import {CountryRow, getFlagEmoji, type Country} from './CountryRow';
import {CountrySearchBar, type CountrySearchBarProps} from './CountrySearchBar';
import {FieldError} from './FieldError';
import {Icon} from '../graphics/Icon';
import {inputPresets} from './inputPresets';
import {Text} from '../text/Text';

const defaultCountry: Country = {cca2: 'NG', name: 'Nigeria', callingCode: ['234']};
const countriesWithoutCallingCode = ['AQ', 'BV', 'HM', 'TF', 'UM'];

function renderSearchBar(props: CountrySearchBarProps) {
  return <CountrySearchBar {...props} />;
}

function addCallingCode(country: Country, inputNumber: string): string {
  // A spreadsheet's cell can start with an apostrophe, and 00 or 009 stands for a plus sign.
  const number = inputNumber.replace(/^[\s'‘’]+/, '').replace(/^00(9(?=\s*234))?/, '+');
  const prefixedNumber = number && `+${country.callingCode[0]}${number}`;
  // A pasted number can have its own country code, which replaces the picker's.
  return prefixedNumber.replace(/^\+\d+\s*\+/, '+').replace(/^\+234234(?=(\s*\d){10})/, '+234');
}

/** Returns the value that typing `inputNumber` into a new PhoneField gives. */
export function addDefaultCallingCode(inputNumber: string): string {
  return addCallingCode(defaultCountry, inputNumber);
}

interface PhoneFieldProps {
  /** A number with its country code. It is read once, on mount. */
  defaultValue?: string;
  /** Receives the number with its country code. */
  onChange: (phone: string) => void;
  error?: string;
  onSubmit?: () => void;
}

/** A phone number input with a country picker. */
export function PhoneField({defaultValue = '', onChange, error, onSubmit}: PhoneFieldProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [isFocused, setIsFocused] = useState(false);
  const [country, setCountry] = useState(defaultCountry);
  const [inputNumber, setInputNumber] = useState(defaultValue.replace(/^\+234\s*/, ''));
  const [selectionCount, setSelectionCount] = useState(0);

  function renderFlag() {
    return (
      <Text
        role="button"
        aria-label={t('common.contact.country', {name: String(country.name)})}
        variant="headingSmall"
        allowFontScaling={false}
        style={styles.flag}>
        {getFlagEmoji(country)}
      </Text>
    );
  }

  /** Replaces the picker's own row, which has no role and ignores the text size. */
  function renderCountryRow({item}: {item: Country}) {
    return <CountryRow country={item} onSelect={selectCountry} />;
  }

  function selectCountry(selectedCountry: Country) {
    setCountry(selectedCountry);
    setSelectionCount(count => count + 1);
    onChange(addCallingCode(selectedCountry, inputNumber));
  }

  function changeNumber(text: string) {
    setInputNumber(text);
    onChange(addCallingCode(country, text));
  }

  return (
    <View style={styles.field}>
      <PhoneInput
        // Remounting applies the selected country and closes the picker.
        key={selectionCount}
        defaultCode={country.cca2}
        defaultValue={inputNumber}
        placeholder={t('common.contact.phonePlaceholder')}
        onChangeText={changeNumber}
        renderDropdownImage={<Icon icon={ChevronDown} size={16} color="textSecondary" />}
        countryPickerProps={{
          renderFlagButton: renderFlag,
          renderCountryFilter: renderSearchBar,
          excludeCountries: countriesWithoutCallingCode,
          withCloseButton: false,
          theme: {primaryColorVariant: colors.border},
          flatListProps: {
            renderItem: renderCountryRow,
            getItemLayout: undefined,
            contentContainerStyle: styles.countries,
          },
          // The picker's own SafeAreaView works only on iOS.
          modalProps: Platform.select({
            android: {style: {paddingTop: insets.top, paddingBottom: insets.bottom}},
          }),
        }}
        textInputProps={{
          ...inputPresets.phone,
          'aria-label': t('common.contact.phoneLabel'),
          placeholderTextColor: colors.textSecondary,
          maxFontSizeMultiplier: 1.4,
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
  flag: {
    minWidth: minTouchSize,
    lineHeight: minTouchSize,
    textAlign: 'center',
    marginRight: -spacing.xs,
  },
  countries: {paddingHorizontal: screenPadding},
  flagButton: {width: 72},
  textContainer: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  countryCode: {fontFamily: fontFamilies.semibold, fontWeight: 'normal', color: colors.textPrimary},
  input: {...inputTextStyle, minWidth: 0, height: '100%'},
});
