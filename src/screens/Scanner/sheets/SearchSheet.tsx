import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {Avatar} from '../../../components/graphics/Avatar';
import {Button} from '../../../components/buttons/Button';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {SearchField} from '../../../components/inputs/SearchField';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Text} from '../../../components/text/Text';
import {screenPadding, spacing} from '../../../constants/layout';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {searchGuests} from '../../../sync/guestSearch';
import type {CheckpointKind} from '../../../db/checkpoint';
import type {ScannerGuest} from '../../../db/scan';
import type {Decision} from '../../../sync/scanResult';
import {formatTime} from '../../../utils/dates';
import {formatCount, joinDetails} from '../../../utils/text';
import {formatGuestDetails} from '../guestText';
import {useIsSmallScreen} from '../useIsSmallScreen';
import {CallHostButton} from './CallHostButton';
import type {Scanning} from '../useScanning';

const maxRowCount = 25;

interface SelectionProps {
  scanning: Scanning;
  onSelect: (guest: ScannerGuest) => void;
}

interface SearchSheetProps extends SelectionProps {
  checkIns: CheckInStore;
  caption?: string;
  onClose: () => void;
}

export function SearchSheet({checkIns, scanning, caption, onSelect, onClose}: SearchSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  return (
    <Sheet overlay={overlay} title={t('scanner.search.title')} caption={caption} hasOwnList>
      {/* The sheet stays at full height, so the field does not move as the matches change. */}
      <View style={[styles.content, {height}]}>
        <SearchField
          label={t('scanner.search.label')}
          value={query}
          onChange={setQuery}
          autoFocus
        />
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {query.trim() ? (
            <Matches
              checkIns={checkIns}
              scanning={scanning}
              query={query}
              onSelect={guest => overlay.close(() => onSelect(guest))}
            />
          ) : (
            <Hint message={t('scanner.search.hint')} />
          )}
        </ScrollView>
      </View>
    </Sheet>
  );
}

function Matches({
  checkIns,
  scanning,
  query,
  onSelect,
}: SelectionProps & {checkIns: CheckInStore; query: string}) {
  const {t} = useTranslation();
  useStore(checkIns.store, state => state.revision);
  const guests = searchGuests(checkIns.list.listGuests(), query);
  const moreCount = guests.length - maxRowCount;
  return (
    <>
      <DividedRows>
        {guests.slice(0, maxRowCount).map(guest => (
          <MatchRow key={guest.id} scanning={scanning} guest={guest} onSelect={onSelect} />
        ))}
      </DividedRows>
      {guests.length === 0 && <Hint message={t('scanner.search.noMatch')} />}
      {guests.length === 0 && <CallHostButton eventId={checkIns.scope.eventId} />}
      {moreCount > 0 && (
        <Hint message={t('scanner.search.more', {moreCount: formatCount(moreCount)})} />
      )}
    </>
  );
}

function MatchRow({scanning, guest, onSelect}: SelectionProps & {guest: ScannerGuest}) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const {kind} = scanning.checkpoint;
  const decision = scanning.processor.decideGuest(guest);
  const selectGuest = () => onSelect(guest);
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
        onPress={selectGuest}
      />
    );
    return <ListRow {...rowProps} action={admitButton} />;
  }
  return (
    <ListRow
      {...rowProps}
      trailing={<DenialChip decision={decision} kind={kind} />}
      onPress={selectGuest}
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

function Hint({message}: {message: string}) {
  return (
    <Text color="textSecondary" align="center" style={styles.hint}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.xs,
  },
  hint: {padding: spacing.xl},
});
