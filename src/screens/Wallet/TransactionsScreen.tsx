import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useTransactions, useWallet} from '../../api/wallet';
import {EventHeader} from '../../components/layout/EventHeader';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PagedList} from '../../components/lists/PagedList';
import {PillScroller} from '../../components/inputs/PillScroller';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {formatFilter, type Transaction} from './transactionAppearance';
import {TransactionRow} from './TransactionRow';
import {TransactionSheet} from './TransactionSheet';

const filters = [
  undefined,
  'spray',
  'ticket',
  'shop',
  'contribution',
  'registry',
  'payout',
  'refund',
] as const;

export function TransactionsScreen({route}: ScreenProps<'Transactions'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const [filter, setFilter] = useState<Schemas['TransactionFilter']>();
  const [selected, setSelected] = useState<Transaction>();
  const transactions = useTransactions(eventId, filter);
  const giftStyle = useWallet(eventId).data?.giftStyle ?? 'festive';

  return (
    <Screen header={<EventHeader eventId={eventId} title={t('wallet.transactions.title')} />}>
      <PagedList
        query={transactions}
        header={
          <PillScroller>
            {filters.map(option => (
              <FilterPill
                key={option ?? 'all'}
                label={formatFilter(option ?? 'all', giftStyle)}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </PillScroller>
        }
        renderItem={item => (
          <TransactionRow
            transaction={item}
            giftStyle={giftStyle}
            onPress={() => setSelected(item)}
          />
        )}
        empty={
          <EmptyState
            illustration="gifts"
            title={t('wallet.transactions.noMatchTitle')}
            message={t('wallet.transactions.noMatchMessage')}
            action={
              filter && {
                label: t('wallet.transactions.showAll'),
                variant: 'tonal',
                onPress: () => setFilter(undefined),
              }
            }
          />
        }
      />
      {selected && (
        <TransactionSheet
          selected={selected}
          giftStyle={giftStyle}
          transactions={transactions.data}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Screen>
  );
}
