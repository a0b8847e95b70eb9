import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors} from '../../constants/colors';
import {minTouchSize, radii, spacing} from '../../constants/layout';
import {inputTextStyle} from '../../constants/typography';
import {Icon} from '../graphics/Icon';
import {Touchable} from '../buttons/Touchable';
import {useAutoFocus} from './useAutoFocus';

interface SearchFieldProps {
  /** The placeholder, which is also the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({label, value, onChange, autoFocus}: SearchFieldProps) {
  const {t} = useTranslation();
  const inputRef = useAutoFocus(autoFocus);
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={100}
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clearButton}>
          <Icon icon={X} color="textSecondary" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: minTouchSize,
    paddingHorizontal: spacing.sm,
  },
  clearButton: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
