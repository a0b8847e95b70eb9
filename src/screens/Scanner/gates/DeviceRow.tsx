import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {ListRow} from '../../../components/lists/ListRow';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {reportIntervalMs} from '../../../sync/ServerSync';
import {formatElapsedTime} from '../../../utils/dates';
import {formatCount, joinDetails} from '../../../utils/text';

/** Two missed reports. The server announces the next contact after such a silence. */
const contactTimeoutMs = 2.5 * reportIntervalMs;

const statusTones = {scanning: 'success', silent: 'warning', closed: 'neutral'} as const;

interface DeviceRowProps {
  device: Schemas['ScannerDevice'];
  /** When the list was read. The host's own loss of connection says nothing about a gate. */
  readAtMs: number;
}

function getStatus({device, readAtMs}: DeviceRowProps): keyof typeof statusTones {
  if (!device.isScannerOpen) {
    return 'closed';
  }
  return readAtMs - Date.parse(device.lastContactAt) > contactTimeoutMs ? 'silent' : 'scanning';
}

export function DeviceRow(props: DeviceRowProps) {
  const {t} = useTranslation();
  const {checkerName, checkpointName, scanCount, queuedCount, lastContactAt} = props.device;
  const status = getStatus(props);
  const counts = joinDetails(
    t('scanner.gates.scanCount', {count: scanCount, formattedCount: formatCount(scanCount)}),
    t('scanner.banner.queued', {queuedCount: formatCount(queuedCount)}),
  );
  const lastContact = t('scanner.gates.lastContact', {
    time: formatElapsedTime(lastContactAt, props.readAtMs),
  });
  return (
    <ListRow
      overline={checkpointName}
      title={checkerName}
      caption={`${counts}\n${lastContact}`}
      captionColor={queuedCount > 0 ? 'warning' : undefined}
      avatar={<Avatar name={checkerName} />}
      trailing={<StatusChip tone={statusTones[status]} label={t(`scanner.gates.${status}`)} />}
    />
  );
}
