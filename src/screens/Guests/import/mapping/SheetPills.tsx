import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../../api/types';
import {FilterPill} from '../../../../components/inputs/FilterPill';
import {Text} from '../../../../components/text/Text';
import {spacing} from '../../../../constants/layout';

interface SheetPillsProps {
  sheets: Schemas['ImportSheet'][];
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
}

export function SheetPills({sheets, selectedNames, onChange}: SheetPillsProps) {
  const {t} = useTranslation();

  function toggleSheet(name: string) {
    const otherNames = selectedNames.filter(selectedName => selectedName !== name);
    onChange(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  return (
    <View>
      <Text weight="semibold">{t('guests.import.mapping.sheets')}</Text>
      <View style={styles.pills}>
        {sheets.map(({name, rowCount}) => (
          <FilterPill
            key={name}
            role="checkbox"
            label={name}
            count={rowCount}
            isSelected={selectedNames.includes(name)}
            onPress={() => toggleSheet(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs},
});
