import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {DividedRows} from '../../../components/layout/Divider';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {SearchField} from '../../../components/inputs/SearchField';
import {Text} from '../../../components/text/Text';
import {screenPadding, spacing} from '../../../constants/layout';
import type {CheckInStore} from '../../../sync/CheckInStore';
import type {SelectableCheckpoint} from '../../../db/checkpoint';
import {formatCount} from '../../../utils/text';
import {CallHostButton} from './CallHostButton';

const maxRowCount = 25;

interface MatchesProps<Match> {
  checkIns: CheckInStore;
  checkpoint: SelectableCheckpoint;
  findMatches: (query: string) => Match[];
  /** Returns a row with its key. */
  renderMatch: (match: Match, onSelect: () => void) => ReactElement;
  onSelect: (match: Match) => void;
}

interface SearchSheetProps<Match> extends MatchesProps<Match> {
  caption?: string;
  onClose: () => void;
}

/** Finds a guest or an order in the downloaded list. */
export function SearchSheet<Match>({
  caption,
  onSelect,
  onClose,
  ...props
}: SearchSheetProps<Match>) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  const context = props.checkpoint.kind;
  return (
    <Sheet
      overlay={overlay}
      title={t('scanner.search.title', {context})}
      caption={caption}
      hasOwnList>
      {/* The sheet stays at full height, so the field does not move as the matches change. */}
      <View style={[styles.content, {height}]}>
        <SearchField
          label={t('scanner.search.label', {context})}
          value={query}
          onChange={setQuery}
          autoFocus
        />
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {query.trim() ? (
            <Matches
              {...props}
              query={query}
              onSelect={match => overlay.close(() => onSelect(match))}
            />
          ) : (
            <Hint message={t('scanner.search.hint', {context})} />
          )}
        </ScrollView>
      </View>
    </Sheet>
  );
}

function Matches<Match>({
  checkIns,
  checkpoint,
  query,
  findMatches,
  renderMatch,
  onSelect,
}: MatchesProps<Match> & {query: string}) {
  const {t} = useTranslation();
  useStore(checkIns.store, state => state.revision);
  const matches = findMatches(query);
  const moreCount = matches.length - maxRowCount;
  return (
    <>
      <DividedRows>
        {matches.slice(0, maxRowCount).map(match => renderMatch(match, () => onSelect(match)))}
      </DividedRows>
      {matches.length === 0 && (
        <Hint message={t('scanner.search.noMatch', {context: checkpoint.kind})} />
      )}
      {matches.length === 0 && <CallHostButton eventId={checkIns.scope.eventId} />}
      {moreCount > 0 && (
        <Hint message={t('scanner.search.more', {moreCount: formatCount(moreCount)})} />
      )}
    </>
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
