import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../../api/types';
import {Text} from '../../../../components/text/Text';
import {formatDetail, formatSubEventTitles} from './reviewLabels';

export function ChangeLines({changes = []}: {changes?: Schemas['ImportChange'][]}) {
  return changes.map(({field, from, to}) => (
    <ChangeLine key={field} from={formatDetail(field, from)} to={formatDetail(field, to)} />
  ));
}

export function SubEventChangeLine({row}: {row: Schemas['ImportRow']}) {
  const previousTitles = row.match?.previousSubEventTitles;
  return (
    previousTitles && (
      <ChangeLine
        from={formatSubEventTitles(previousTitles)}
        to={formatSubEventTitles(row.subEventTitles)}
      />
    )
  );
}

function ChangeLine({from, to}: {from: string; to: string}) {
  return (
    <Text variant="caption" weight="semibold">
      <Text variant="caption" color="textSecondary" style={styles.previous}>
        {from}
      </Text>
      {`${from && ' '}→ ${to}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  previous: {textDecorationLine: 'line-through'},
});
