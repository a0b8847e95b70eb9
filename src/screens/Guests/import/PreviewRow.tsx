import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {ListRow} from '../../../components/lists/ListRow';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Text} from '../../../components/text/Text';
import type {Tone} from '../../../constants/colors';
import {spacing} from '../../../constants/layout';
import {formatPhone, joinDetails} from '../../../utils/text';
import {formatTable} from '../guestLabels';

const statusTones: Record<Schemas['ImportRowStatus'], Tone> = {
  valid: 'success',
  duplicate: 'warning',
  invalid: 'error',
};

export function PreviewRow({row}: {row: Schemas['ImportRow']}) {
  const {t} = useTranslation();
  return (
    <View accessible>
      <ListRow
        title={row.name || t('guests.import.noName')}
        caption={joinDetails(
          t('guests.import.row', {rowNumber: row.rowNumber}),
          formatPhone(row.phone),
          row.email,
          row.maxPartySize > 1 && t('guests.party', {partySize: row.maxPartySize}),
          row.groupName,
          formatTable(row.tableLabel),
        )}
        trailing={
          <StatusChip
            tone={statusTones[row.status]}
            label={t(`guests.import.statuses.${row.status}`)}
          />
        }
      />
      {row.message !== '' && (
        <Text
          variant="caption"
          weight="medium"
          color={row.status === 'invalid' ? 'error' : 'warning'}
          style={styles.message}>
          {row.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {marginTop: -spacing.sm, marginBottom: spacing.md},
});
