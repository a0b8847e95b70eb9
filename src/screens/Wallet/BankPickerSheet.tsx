import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {useBanks} from '../../api/wallet';
import {Avatar} from '../../components/graphics/Avatar';
import {Divider} from '../../components/layout/Divider';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {SearchField} from '../../components/inputs/SearchField';
import {QueryPlaceholder} from '../../components/states/QueryState';
import {Text} from '../../components/text/Text';
import {screenPadding, spacing} from '../../constants/layout';
import {matchesBankName} from './bankSearch';

interface BankPickerSheetProps {
  onSelect: (bank: Schemas['Bank']) => void;
  onClose: () => void;
}

export function BankPickerSheet({onSelect, onClose}: BankPickerSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const banks = useBanks();
  const [search, setSearch] = useState('');
  const noMatch = (
    <Text color="textSecondary" align="center" style={styles.noMatch}>
      {t('wallet.bank.noMatch')}
    </Text>
  );

  return (
    <Sheet overlay={overlay} title={t('wallet.bank.chooseBank')} hasOwnList>
      <View style={styles.content}>
        <SearchField label={t('wallet.bank.search')} value={search} onChange={setSearch} />
        <FlatList
          data={banks.data?.items.filter(bank => matchesBankName(bank.name, search))}
          keyExtractor={bank => String(bank.id)}
          renderItem={({item: bank}) => (
            <ListRow
              title={bank.name}
              leading={<Avatar name={bank.name} />}
              onPress={() => overlay.close(() => onSelect(bank))}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={banks.data ? noMatch : <QueryPlaceholder query={banks} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the sheet still while the search narrows the list.
  content: {height: 560, flexShrink: 1, gap: spacing.sm, paddingHorizontal: screenPadding},
  noMatch: {paddingVertical: spacing.xxl},
});
