import {FlashList} from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Divider} from '../../../components/layout/Divider';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {Header} from '../../../components/layout/Header';
import {ErrorNotice, Notice} from '../../../components/indicators/Notice';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {Screen} from '../../../components/layout/Screen';
import {contentWidthStyle, screenPadding, spacing} from '../../../constants/layout';
import {toPluralValues} from '../guestLabels';
import {PreviewRow} from './PreviewRow';
import type {ImportPreview} from './SourceStep';

const filters = ['all', 'invalid', 'duplicate', 'valid'] as const;

type RowFilter = (typeof filters)[number];

interface PreviewStepProps {
  preview: ImportPreview;
  isImporting: boolean;
  errorMessage?: string;
  onImport: () => void;
  onBack: () => void;
}

export function PreviewStep({
  preview,
  isImporting,
  errorMessage,
  onImport,
  onBack,
}: PreviewStepProps) {
  const {t} = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>('all');
  const filterRows = (filter: RowFilter) =>
    preview.rows.filter(row => filter === 'all' || row.status === filter);
  const validCount = filterRows('valid').length;

  const summary = (
    <View style={styles.summary}>
      <Notice
        tone={validCount > 0 ? 'success' : 'warning'}
        icon={validCount > 0 ? CircleCheck : Info}
        title={t('guests.import.ready', toPluralValues(validCount))}
        message={t('guests.import.skipped', toPluralValues(preview.rows.length - validCount))}
      />
      {preview.notes.map(note => (
        <Notice key={note} tone="info" icon={Info} title={note} />
      ))}
      <PillScroller>
        {filters
          .map(filter => ({filter, count: filterRows(filter).length}))
          .filter(({count}) => count > 0)
          .map(({filter, count}) => (
            <FilterPill
              key={filter}
              label={t(`guests.import.statuses.${filter}`)}
              count={count}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
      </PillScroller>
    </View>
  );
  const footer =
    validCount > 0 ? (
      <>
        <OfflineNotice />
        <ErrorNotice message={errorMessage} />
        <Button
          label={t('guests.import.submit', toPluralValues(validCount))}
          requiresNetwork
          isLoading={isImporting}
          onPress={onImport}
        />
      </>
    ) : (
      <Button label={t('guests.import.chooseAnother')} variant="outline" onPress={onBack} />
    );

  return (
    <Screen
      header={
        <Header
          title={t('guests.import.previewTitle')}
          caption={preview.file.name}
          onBack={onBack}
        />
      }
      footer={footer}>
      <View style={styles.frame}>
        <FlashList
          data={filterRows(selectedFilter)}
          keyExtractor={row => String(row.rowNumber)}
          renderItem={({item}) => <PreviewRow row={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={summary}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.rows}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, flex: 1},
  rows: {paddingHorizontal: screenPadding},
  summary: {gap: spacing.sm, paddingTop: spacing.sm},
});
