import type {TextInputProps} from 'react-native';

/** The keyboard and correction settings for each kind of field. */
export const inputPresets = {
  name: {autoCapitalize: 'words', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  phone: {keyboardType: 'phone-pad'},
  email: {keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false},
  amount: {keyboardType: 'decimal-pad'},
  integer: {keyboardType: 'number-pad'},
} satisfies Record<string, TextInputProps>;
