import type {PhoneInputProps} from 'react-native-phone-number-input';
import {ListRow} from '../lists/ListRow';
import {Text} from '../text/Text';

type PickerCountry = Parameters<NonNullable<PhoneInputProps['onChangeCountry']>>[0];

export type Country = Pick<PickerCountry, 'cca2' | 'name' | 'callingCode'>;

/** The distance from a capital letter to its regional indicator symbol. Two of those form a flag. */
const regionalIndicatorOffset = 0x1f1a5;

export function getFlagEmoji({cca2}: Country): string {
  return String.fromCodePoint(
    ...Array.from(cca2, letter => letter.charCodeAt(0) + regionalIndicatorOffset),
  );
}

interface CountryRowProps {
  country: Country;
  onSelect: (country: Country) => void;
}

export function CountryRow({country, onSelect}: CountryRowProps) {
  return (
    <ListRow
      title={String(country.name)}
      leading={
        <Text aria-hidden variant="headingSmall" allowFontScaling={false}>
          {getFlagEmoji(country)}
        </Text>
      }
      trailing={<Text color="textSecondary">+{country.callingCode[0]}</Text>}
      onPress={() => onSelect(country)}
    />
  );
}
