import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatDateTime} from '../../utils/dates';

/** The sub-events that a tier's ticket admits to. */
export function TierSessions({subEvents}: {subEvents: Schemas['TierSubEvent'][]}) {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      <Text variant="caption" color="textSecondary">
        {t('tickets.admitsTo')}
      </Text>
      {subEvents.length === 0 && <Text weight="semibold">{t('tickets.noSessions')}</Text>}
      {subEvents.map(({id, title, startAt}) => (
        <View key={id} style={styles.row}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary">{formatDateTime(startAt)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 2, paddingVertical: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  title: {flexShrink: 1},
});
