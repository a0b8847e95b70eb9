import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {GuestScan, Scan, ScanSubject} from '../../../db/scan';

interface ConflictScansProps {
  subject: ScanSubject;
  scans: GuestScan[];
  formatScan: (scan: GuestScan) => string;
  /** Absent for a user who cannot scan. */
  onUndo?: (scan: Scan) => void;
}

export function ConflictScans({subject, scans, formatScan, onUndo}: ConflictScansProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.scans}>
      {scans.map(scan => (
        <View key={scan.id} style={styles.scan}>
          <View style={styles.texts}>
            <Text weight="medium">{scan.checkerName}</Text>
            <Text color="textSecondary" isNumeric>
              {formatScan(scan)}
            </Text>
          </View>
          {onUndo && (
            <IconButton
              icon={Undo2}
              label={t('scanner.gates.undoScan', {name: scan.checkerName})}
              onPress={() => onUndo({...scan, ...subject})}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scans: {gap: spacing.sm, paddingVertical: spacing.md},
  scan: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
