import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Avatar} from '../../../components/graphics/Avatar';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {ListRow} from '../../../components/lists/ListRow';
import type {CheckpointKind} from '../../../db/checkpoint';
import type {ScannerGuest} from '../../../db/scan';
import type {Decision} from '../../../sync/scanResult';
import {formatTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {formatGuestDetails} from '../guestText';
import {useIsSmallScreen} from '../useIsSmallScreen';
import type {Scanning} from '../useScanning';

interface GuestMatchRowProps {
  scanning: Scanning;
  guest: ScannerGuest;
  onSelect: () => void;
}

export function GuestMatchRow({scanning, guest, onSelect}: GuestMatchRowProps) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const {kind} = scanning.checkpoint;
  const decision = scanning.processor.decideGuest(guest);
  const rowProps = {
    title: guest.name,
    leading: !isSmallScreen && <Avatar name={guest.name} />,
    caption: joinDetails(
      formatGuestDetails(guest, scanning.checkpoint),
      guest.phoneSuffix && t('scanner.search.phoneSuffix', {digits: guest.phoneSuffix}),
    ),
  };

  if (decision.kind === 'admissible') {
    const admitButton = (
      <Button
        label={t('scanner.search.admit', {context: kind})}
        accessibilityLabel={t('scanner.search.admitGuest', {context: kind, name: guest.name})}
        size="small"
        variant={guest.status === 'invited' ? 'tonal' : 'primary'}
        onPress={onSelect}
      />
    );
    return <ListRow {...rowProps} action={admitButton} />;
  }
  return (
    <ListRow
      {...rowProps}
      trailing={<DenialChip decision={decision} kind={kind} />}
      onPress={onSelect}
    />
  );
}

function DenialChip({decision, kind}: {decision: Decision; kind: CheckpointKind}) {
  const {t} = useTranslation();
  if (decision.kind !== 'duplicate') {
    const reason =
      decision.kind === 'revoked' || decision.kind === 'not_eligible' ? decision.reason : 'closed';
    return <StatusChip tone="error" label={t(`scanner.status.${reason}`)} />;
  }
  const {firstScan, admittedCount, remainingCount} = decision;
  const partySize = admittedCount + remainingCount;
  return remainingCount > 0 ? (
    <StatusChip
      tone="warning"
      label={t('scanner.search.partlyIn', {context: kind, admittedCount, partySize})}
    />
  ) : (
    <StatusChip
      tone="success"
      icon={Check}
      label={t('scanner.search.checkedIn', {context: kind, time: formatTime(firstScan.scannedAt)})}
    />
  );
}
