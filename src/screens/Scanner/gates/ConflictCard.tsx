import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {IconButton} from '../../../components/buttons/IconButton';
import {Avatar} from '../../../components/graphics/Avatar';
import {Card} from '../../../components/layout/Card';
import {Divider} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {Scan} from '../../../db/scan';
import {joinDetails} from '../../../utils/text';
import {formatScanDetails} from '../guestText';

interface ConflictCardProps {
  conflict: Schemas['ScanConflict'];
  onUndo: (scan: Scan) => void;
}

export function ConflictCard({conflict, onUndo}: ConflictCardProps) {
  const {t} = useTranslation();
  const {guestName, checkpointName, kind, partySize, scans} = conflict;
  return (
    <Card hasRows>
      <ListRow
        overline={checkpointName}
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
            <View style={styles.texts}>
              <Text weight="medium">{scan.checkerName}</Text>
              <Text color="textSecondary" isNumeric>
                {formatScanDetails(scan)}
              </Text>
            </View>
            <IconButton
              icon={Undo2}
              label={t('scanner.gates.undoScan', {name: scan.checkerName})}
              onPress={() => onUndo({...scan, guestId: conflict.id})}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scans: {gap: spacing.sm, paddingVertical: spacing.md},
  scan: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
