import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGiftOptions, useGifts, useGiftTotals} from '../../../api/giftBook';
import type {Schemas} from '../../../api/types';
import {IconButton} from '../../../components/buttons/IconButton';
import {SearchField} from '../../../components/inputs/SearchField';
import {Screen} from '../../../components/layout/Screen';
import {PagedList} from '../../../components/lists/PagedList';
import {spacing} from '../../../constants/layout';
import type {ScreenProps} from '../../../navigation/types';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';
import {FilterBar, type SourceChoice} from './FilterBar';
import {FilterSheet} from './FilterSheet';
import {GiftBookFooter} from './GiftBookFooter';
import {GiftBookHeader} from './GiftBookHeader';
import {mergeCriteria, type GiftFilter} from './giftFilters';
import {GiftRow} from './GiftRow';
import {GiftSheet} from './GiftSheet';
import {GiftSummary} from './GiftSummary';
import {NoGiftsState} from './NoGiftsState';
import {VoidGiftSheet} from './VoidGiftSheet';

type GiftOverlay = {name: 'filters'} | {name: 'details' | 'void'; gift: Schemas['Gift']};

export function GiftBookScreen({route, navigation}: ScreenProps<'GiftBook'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [source, setSource] = useState<SourceChoice>('all');
  const [activeFilters, setActiveFilters] = useState<GiftFilter[]>([]);
  const [overlay, setOverlay] = useState<GiftOverlay>();
  const search = useDebouncedValue(searchText.trim());
  const gifts = useGifts(eventId, {
    ...mergeCriteria(activeFilters),
    search,
    source: source === 'all' ? undefined : source,
  });
  const totals = useGiftTotals(eventId);
  const giftStyle = useGiftOptions(eventId).data?.giftStyle ?? 'festive';
  const isNarrowed = search !== '' || activeFilters.length > 0;
  const hasCriteria = isNarrowed || source !== 'all';
  const isBookEmpty = !hasCriteria && !gifts.isPlaceholderData && gifts.data?.length === 0;
  const hasPledges = Boolean(totals.data?.pledgeCount);
  const closeOverlay = () => setOverlay(undefined);

  function showAllGifts() {
    setSearchText('');
    setSource('all');
    setActiveFilters([]);
  }

  const listHeader = (
    <>
      {/* Without the summary, the matches of a search fit above the keyboard. */}
      {searchText === '' && <GiftSummary eventId={eventId} query={totals} />}
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField label={t('giftBook.search')} value={searchText} onChange={setSearchText} />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label={t('giftBook.filters.title')}
          onPress={() => setOverlay({name: 'filters'})}
        />
      </View>
      <FilterBar
        totals={isNarrowed ? undefined : totals.data}
        source={source}
        activeFilters={activeFilters}
        onSourceChange={setSource}
        onFiltersChange={setActiveFilters}
        onOpenPledges={() => navigation.navigate('Pledges', {eventId})}
      />
    </>
  );

  return (
    <Screen
      header={<GiftBookHeader eventId={eventId} />}
      footer={<GiftBookFooter eventId={eventId} />}>
      <PagedList
        query={gifts}
        header={(!isBookEmpty || hasPledges) && listHeader}
        renderItem={gift => (
          <GiftRow
            gift={gift}
            giftStyle={giftStyle}
            onPress={() => setOverlay({name: 'details', gift})}
          />
        )}
        empty={<NoGiftsState hasCriteria={!isBookEmpty} onShowAll={showAllGifts} />}
      />
      {overlay?.name === 'filters' && (
        <FilterSheet
          eventId={eventId}
          activeFilters={activeFilters}
          onChange={setActiveFilters}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'details' && (
        <GiftSheet
          gift={gifts.data?.find(({id}) => id === overlay.gift.id) ?? overlay.gift}
          giftStyle={giftStyle}
          onVoid={() => setOverlay({name: 'void', gift: overlay.gift})}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'void' && <VoidGiftSheet gift={overlay.gift} onClose={closeOverlay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  search: {flex: 1},
});
