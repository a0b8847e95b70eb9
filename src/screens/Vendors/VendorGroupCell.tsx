import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Divider} from '../../components/layout/Divider';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';

interface VendorGroupCellProps {
  vendor: Schemas['Vendor'];
  allVendors: Schemas['Vendor'][];
}

/** One vendor's slice of its category's card, so that the list can virtualize single rows. */
export function VendorGroupCell({
  vendor,
  allVendors,
  children,
}: PropsWithChildren<VendorGroupCellProps>) {
  const group = allVendors.filter(({category}) => category === vendor.category);
  const isFirst = group[0]?.id === vendor.id;
  const isLast = group.at(-1)?.id === vendor.id;
  return (
    <View>
      {isFirst && (
        <Text role="heading" variant="bodyLarge" weight="semibold" style={styles.heading}>
          {vendor.category}
          <Text variant="bodyLarge" color="textSecondary">
            {' '}
            · {group.length}
          </Text>
        </Text>
      )}
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.md, marginBottom: spacing.sm},
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  firstCell: {borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
