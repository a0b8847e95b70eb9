import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {screenPadding, spacing} from '../../constants/layout';
import {IconButton} from '../buttons/IconButton';
import {SearchField} from './SearchField';

export interface CountrySearchBarProps {
  value: string;
  onChangeText: (value: string) => void;
  onClose: () => void;
}

/** The header of PhoneField's country picker. */
export function CountrySearchBar({value, onChangeText, onClose}: CountrySearchBarProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      <View style={styles.field}>
        <SearchField
          label={t('common.contact.searchCountries')}
          value={value}
          onChange={onChangeText}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingVertical: spacing.md,
  },
  field: {flex: 1},
});
