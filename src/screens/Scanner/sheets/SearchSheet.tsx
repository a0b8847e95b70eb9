import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {DividedRows} from '../../../components/Divider';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {SearchField} from '../../../components/SearchField';
import {StatusChip} from '../../../components/StatusChip';
import {Text} from '../../../components/Text';
import {screenPadding, spacing} from '../../../constants/layout';
import type {Gate} from '../../../sync/Gate';
import {searchGuests} from '../../../sync/guestSearch';
import type {ScannerGuest} from '../../../sync/scan';
import {findSearchRefusal} from '../../../sync/scanResult';
import {formatTime} from '../../../utils/dates';
import {formatCount, joinDetails} from '../../../utils/text';
import {formatGuestDetails} from '../guestText';
import {useIsSmallScreen} from '../useIsSmallScreen';

const maxRowCount = 25;

interface SelectionProps {
  gate: Gate;
  onSelect: (guest: ScannerGuest) => void;
}

export function SearchSheet({gate, onSelect, onClose}: SelectionProps & {onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  return (
    <Sheet overlay={overlay} title={t('scanner.search.title')} hasOwnList>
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
              gate={gate}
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

function Matches({gate, query, onSelect}: SelectionProps & {query: string}) {
  const {t} = useTranslation();
  useStore(gate.store, state => state.revision);
  const guests = searchGuests(gate.list.listGuests(), query);
  const moreCount = guests.length - maxRowCount;
  return (
    <>
      <DividedRows>
        {guests.slice(0, maxRowCount).map(guest => (
          <MatchRow key={guest.id} gate={gate} guest={guest} onSelect={onSelect} />
        ))}
      </DividedRows>
      {guests.length === 0 && <Hint message={t('scanner.search.noMatch')} />}
      {moreCount > 0 && (
        <Hint message={t('scanner.search.more', {moreCount: formatCount(moreCount)})} />
      )}
    </>
  );
}

function MatchRow({gate, guest, onSelect}: SelectionProps & {guest: ScannerGuest}) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const refusal = findSearchRefusal(guest, gate.findCheckIn(guest.id));
  const selectGuest = () => onSelect(guest);
  const rowProps = {
    title: guest.name,
    leading: !isSmallScreen && <Avatar name={guest.name} />,
    caption: joinDetails(
      guest.status === 'invited' && t('scanner.status.invited'),
      formatGuestDetails(guest),
      guest.phoneSuffix && t('scanner.search.phoneSuffix', {digits: guest.phoneSuffix}),
    ),
  };

  if (!refusal) {
    const admitButton = (
      <Button
        label={t('scanner.search.admit')}
        accessibilityLabel={t('scanner.search.admitGuest', {name: guest.name})}
        size="small"
        variant={guest.status === 'invited' ? 'tonal' : 'primary'}
        onPress={selectGuest}
      />
    );
    return <ListRow {...rowProps} action={admitButton} />;
  }
  const chip =
    refusal.kind === 'revoked' ? (
      <StatusChip tone="error" label={t(`scanner.status.${refusal.reason}`)} />
    ) : (
      <StatusChip
        tone="success"
        icon={Check}
        label={t('scanner.search.checkedIn', {time: formatTime(refusal.firstScan.scannedAt)})}
      />
    );
  return <ListRow {...rowProps} trailing={chip} onPress={selectGuest} />;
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
