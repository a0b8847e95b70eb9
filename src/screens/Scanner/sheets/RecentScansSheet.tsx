import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../../api/errors';
import {Avatar} from '../../../components/graphics/Avatar';
import {Button} from '../../../components/buttons/Button';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {ErrorNotice} from '../../../components/indicators/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Text} from '../../../components/text/Text';
import type {SelectableCheckpoint} from '../../../db/checkpoint';
import type {Scan} from '../../../db/scan';
import type {ScanRecorder} from '../../../sync/ScanRecorder';

interface ScanDescription {
  name: string;
  details: string;
}

interface RecentScansSheetProps {
  recorder: ScanRecorder;
  caption?: string;
  describeScan: (scan: Scan) => ScanDescription;
  onClose: () => void;
}

export function RecentScansSheet({
  recorder,
  caption,
  describeScan,
  onClose,
}: RecentScansSheetProps) {
  const {t} = useTranslation();
  const {checkpoint} = recorder;
  const overlay = useOverlay(onClose);
  // An undone row stays in place, so a second tap cannot land on the next guest's button.
  const [scans] = useState(() => recorder.listRecentScans());
  const [undoneIds, setUndoneIds] = useState<string[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function undoScan(scan: Scan) {
    try {
      await recorder.undoScan(scan);
      setUndoneIds(ids => [...ids, scan.id]);
      setErrorMessage(undefined);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Sheet
      overlay={overlay}
      title={t('scanner.recent.title')}
      caption={caption}
      footer={errorMessage ? <ErrorNotice message={errorMessage} /> : null}>
      {scans.length === 0 && (
        <Text color="textSecondary">{t('scanner.recent.empty', {context: checkpoint.kind})}</Text>
      )}
      <DividedRows>
        {scans.map(scan => (
          <RecentScanRow
            key={scan.id}
            {...describeScan(scan)}
            kind={checkpoint.kind}
            isUndone={undoneIds.includes(scan.id)}
            onUndo={() => undoScan(scan)}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}

interface RecentScanRowProps extends ScanDescription {
  kind: SelectableCheckpoint['kind'];
  isUndone: boolean;
  onUndo: () => void;
}

function RecentScanRow({name, details, kind, isUndone, onUndo}: RecentScanRowProps) {
  const {t} = useTranslation();
  const action = isUndone ? (
    <StatusChip tone="neutral" label={t('scanner.recent.undone')} />
  ) : (
    <Button
      label={t('scanner.undo')}
      accessibilityLabel={t('scanner.recent.undoGuest', {context: kind, name})}
      size="small"
      variant="outline"
      onPress={onUndo}
    />
  );
  return (
    <ListRow title={name} caption={details} leading={<Avatar name={name} />} action={action} />
  );
}
