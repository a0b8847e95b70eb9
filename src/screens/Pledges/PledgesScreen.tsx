import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePledges, usePledgeTotals} from '../../api/pledges';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PillScroller} from '../../components/inputs/PillScroller';
import {SearchField} from '../../components/inputs/SearchField';
import {Screen} from '../../components/layout/Screen';
import {PagedList} from '../../components/lists/PagedList';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {BalanceCard} from './BalanceCard';
import {PledgeRow} from './PledgeRow';
import {PledgesHeader} from './PledgesHeader';

type PledgeFilter = Schemas['PledgeStatus'] | 'all';

const filters: PledgeFilter[] = ['all', 'open', 'paid', 'written_off'];

export function PledgesScreen({route, navigation}: ScreenProps<'Pledges'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<PledgeFilter>('all');
  const search = useDebouncedValue(searchText.trim());
  const pledges = usePledges(eventId, {search, status: filter === 'all' ? undefined : filter});
  const totals = usePledgeTotals(eventId).data;
  const counts: Partial<Record<PledgeFilter, number>> = search
    ? {}
    : {all: totals?.count, open: totals?.openCount};
  const emptyKey = search === '' && filter === 'all' ? 'empty' : 'noMatch';

  const listHeader = (
    <>
      {totals && searchText === '' && (
        <BalanceCard eventId={eventId} title={t('pledges.stillPledged')} amounts={totals} />
      )}
      <SearchField label={t('pledges.search')} value={searchText} onChange={setSearchText} />
      <PillScroller>
        {filters.map(value => (
          <FilterPill
            key={value}
            label={t(`pledges.filters.${value}`)}
            count={counts[value]}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </PillScroller>
    </>
  );

  return (
    <Screen
      header={<PledgesHeader eventId={eventId} totals={totals} />}
      footer={
        <Button
          label={t('pledges.record')}
          icon={Plus}
          requiresNetwork
          onPress={() => navigation.navigate('RecordGift', {eventId, method: 'pledge'})}
        />
      }>
      <PagedList
        query={pledges}
        header={(totals?.count !== 0 || emptyKey === 'noMatch') && listHeader}
        renderItem={pledge => <PledgeRow pledge={pledge} />}
        empty={
          <EmptyState
            illustration="gifts"
            title={t(`pledges.${emptyKey}.title`)}
            message={t(`pledges.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
