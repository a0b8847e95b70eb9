import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscoveredEvents} from '../../api/discover';
import type {Schemas} from '../../api/types';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PagedList} from '../../components/lists/PagedList';
import {PillScroller} from '../../components/inputs/PillScroller';
import {Screen} from '../../components/layout/Screen';
import {SearchField} from '../../components/inputs/SearchField';
import {EmptyState} from '../../components/states/EmptyState';
import {ListSkeleton, Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {eventTypes} from '../../constants/eventTypes';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {DiscoverRow, featuredCoverHeight, FeaturedEvent} from './DiscoverItems';

const skeleton = (
  <>
    <Skeleton height={featuredCoverHeight} />
    <ListSkeleton rowCount={3} />
  </>
);

export function DiscoverScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [selectedType, setSelectedType] = useState<Schemas['EventType']>();
  const query = useDiscoveredEvents(useDebouncedValue(search.trim()), selectedType);
  const emptyReason = search || selectedType ? 'noMatches' : 'noEvents';

  function clearFilters() {
    setSearch('');
    setSelectedType(undefined);
  }

  function renderEvent(event: Schemas['DiscoveredEvent'], index: number) {
    const Item = index === 0 ? FeaturedEvent : DiscoverRow;
    return (
      <Item event={event} onPress={() => navigation.navigate('PublicEvent', {eventId: event.id})} />
    );
  }

  const header = (
    <>
      <Text role="heading" variant="displayLarge">
        {t('discover.title')}
      </Text>
      <SearchField label={t('discover.search')} value={search} onChange={setSearch} />
      <PillScroller>
        {[undefined, ...eventTypes].map(type => (
          <FilterPill
            key={type ?? 'all'}
            label={type ? t(`events.types.${type}`) : t('discover.allTypes')}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </PillScroller>
    </>
  );
  const empty = (
    <EmptyState
      illustration="event"
      title={t(`discover.${emptyReason}.title`)}
      message={t(`discover.${emptyReason}.message`)}
      action={{
        label: t(`discover.${emptyReason}.action`),
        onPress:
          emptyReason === 'noMatches' ? clearFilters : () => navigation.navigate('CreateEvent'),
      }}
    />
  );

  return (
    <Screen>
      <PagedList
        query={query}
        header={header}
        renderItem={renderEvent}
        empty={empty}
        skeleton={skeleton}
        separator="none"
      />
    </Screen>
  );
}
