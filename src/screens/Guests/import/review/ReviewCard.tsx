import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';
import {spacing} from '../../../../constants/layout';

/** The frame of a row that needs the host's attention. */
export function ReviewCard({children}: PropsWithChildren) {
  return <Card style={styles.card}>{children}</Card>;
}

export function NameLine({name, origin}: {name: string; origin: string}) {
  return (
    <View style={styles.line}>
      <Text weight="semibold" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" align="right" style={styles.origin}>
        {origin}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, marginBottom: spacing.sm, paddingVertical: spacing.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
  origin: {maxWidth: '50%'},
});
