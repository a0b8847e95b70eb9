import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {listFundParts, type FundFigures} from './fundParts';

/** A fund's three labelled amounts. It renders nothing where the server has left them out. */
export function FundAmounts({fund, isOnDark}: {fund: FundFigures; isOnDark?: boolean}) {
  const parts = listFundParts(fund);
  if (parts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.rows, isOnDark && styles.rowsOnDark]}>
      {parts.map(({name, label, kobo}) => (
        <View key={name} accessible style={styles.row}>
          <Text color={isOnDark ? 'textOnDarkSecondary' : 'textSecondary'}>{label}</Text>
          <Text weight="semibold" color={isOnDark ? 'textOnDark' : 'textPrimary'} isNumeric>
            {formatNaira(kobo)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.xs},
  rowsOnDark: {paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.borderOnDark},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
