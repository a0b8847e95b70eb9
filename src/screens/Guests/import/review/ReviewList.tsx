import {FlashList} from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../../components/indicators/Notice';
import {SearchField} from '../../../../components/inputs/SearchField';
import {Text} from '../../../../components/text/Text';
import {contentWidthStyle, screenPadding, spacing} from '../../../../constants/layout';
import type {ImportDraft} from '../useImportDraft';
import {ReviewItem} from './ReviewItem';
import {resolveAction, type ImportRow} from './rowActions';
import {SectionHeading} from './SectionHeading';
import {
  collapsedRowCount,
  getSectionName,
  listItems,
  type Section,
  type SectionName,
} from './sections';

const minSearchableRowCount = 10;

interface ReviewListProps {
  draft: ImportDraft;
  sections: Section[];
  /** Shown whole, in place of the first rows of each section. */
  expandedSection?: Section;
  onExpand: (name: SectionName) => void;
  onEdit: (row: ImportRow) => void;
}

export function ReviewList({draft, sections, expandedSection, onExpand, onEdit}: ReviewListProps) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const isSearchable = (expandedSection?.rows.length ?? 0) >= minSearchableRowCount;
  const appliedSearch = useDeferredValue(isSearchable ? search : '');
  const items = useMemo(
    () => listItems(sections, expandedSection, appliedSearch),
    [sections, expandedSection, appliedSearch],
  );

  function renderItem({item}: {item: Section | ImportRow}) {
    if ('rows' in item) {
      const isCollapsed = !expandedSection && item.rows.length > collapsedRowCount;
      return (
        <SectionHeading
          section={item}
          actions={draft.actions}
          onChoose={action => draft.chooseAction(item.rows, action)}
          onExpand={isCollapsed ? () => onExpand(item.name) : undefined}
        />
      );
    }
    return (
      <ReviewItem
        row={item}
        action={resolveAction(item, draft.actions)}
        onChoose={draft.chooseAction}
        onEdit={onEdit}
      />
    );
  }

  const footer = (
    <View style={styles.notes}>
      {sections.length === 0 && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('guests.import.upToDate')}
          message={t('guests.import.review.upToDateMessage')}
        />
      )}
      {items.length === 1 && <Text color="textSecondary">{t('guests.empty.searchTitle')}</Text>}
      {draft.preview.notes.map(note => (
        <Text key={note} variant="caption" color="textSecondary">
          {note}
        </Text>
      ))}
    </View>
  );
  return (
    <View style={styles.frame}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            label={t('guests.import.review.search')}
            value={search}
            onChange={setSearch}
          />
        </View>
      )}
      <FlashList
        data={items}
        extraData={draft.actions}
        keyExtractor={item => ('rows' in item ? item.name : item.key)}
        getItemType={item => ('rows' in item ? 'heading' : getSectionName(item))}
        renderItem={renderItem}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.rows}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, flex: 1},
  search: {paddingHorizontal: screenPadding, paddingTop: spacing.sm},
  rows: {paddingHorizontal: screenPadding},
  notes: {gap: spacing.sm, paddingVertical: spacing.md},
});
