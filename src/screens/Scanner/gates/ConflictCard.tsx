import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {Card} from '../../../components/layout/Card';
import {Divider} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {joinDetails} from '../../../utils/text';
import {formatScanDetails} from '../guestText';

export function ConflictCard({conflict}: {conflict: Schemas['ScanConflict']}) {
  const {t} = useTranslation();
  const {guestName, kind, partySize, scans} = conflict;
  return (
    <Card hasRows>
      <ListRow
        title={guestName}
        caption={joinDetails(
          t(`scanner.gates.kinds.${kind}`),
          t('scanner.party', {count: partySize}),
        )}
        captionColor={kind === 'admitted_twice' ? 'warning' : 'error'}
        leading={<Avatar name={guestName} />}
      />
      <Divider />
      <View style={styles.scans}>
        {scans.map(scan => (
          <View key={scan.id} style={styles.scan}>
            <Text weight="medium" style={styles.processor}>
              {scan.checkerName}
            </Text>
            <Text color="textSecondary" isNumeric>
              {formatScanDetails(scan)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scans: {gap: spacing.sm, paddingVertical: spacing.md},
  scan: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  processor: {flexGrow: 1, maxWidth: '100%'},
});
