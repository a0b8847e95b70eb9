import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {Card} from '../../../components/layout/Card';
import {Divider} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import type {Scan} from '../../../db/scan';
import {joinDetails} from '../../../utils/text';
import {formatScanDetails} from '../guestText';
import {ConflictScans} from './ConflictScans';

interface ConflictCardProps {
  conflict: Schemas['ScanConflict'];
  onUndo: (scan: Scan) => void;
}

export function ConflictCard({conflict, onUndo}: ConflictCardProps) {
  const {t} = useTranslation();
  const {guestName, checkpointName, kind, partySize} = conflict;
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
      <ConflictScans
        subject={{guestId: conflict.id}}
        scans={conflict.scans}
        formatScan={formatScanDetails}
        onUndo={onUndo}
      />
    </Card>
  );
}
