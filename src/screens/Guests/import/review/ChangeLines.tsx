import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../../api/types';
import {Text} from '../../../../components/text/Text';
import {formatDetail} from './reviewLabels';

export function ChangeLines({changes = []}: {changes?: Schemas['ImportChange'][]}) {
  return changes.map(change => {
    const from = formatDetail(change.field, change.from);
    const to = formatDetail(change.field, change.to);
    return (
      <Text key={change.field} variant="caption" weight="semibold">
        <Text variant="caption" color="textSecondary" style={styles.previous}>
          {from}
        </Text>
        {`${from && ' '}→ ${to}`}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  previous: {textDecorationLine: 'line-through'},
});
