import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/types';
import {useLatestTransactions} from '../../api/wallet';
import {DividedRows} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryState} from '../../components/states/QueryState';
import {ExportCard} from './ExportCard';
import type {Transaction} from './transactionAppearance';
import {TransactionRow} from './TransactionRow';
import {TransactionSheet} from './TransactionSheet';

interface LatestTransactionsProps {
  eventId: string;
  giftStyle: Schemas['GiftStyle'];
  onSeeAll: () => void;
}

export function LatestTransactions({eventId, giftStyle, onSeeAll}: LatestTransactionsProps) {
  const {t} = useTranslation();
  const latest = useLatestTransactions(eventId);
  const [selected, setSelected] = useState<Transaction>();

  if (latest.data?.items.length === 0) {
    return (
      <EmptyState
        illustration="gifts"
        title={t('wallet.transactions.emptyTitle')}
        message={t('wallet.transactions.emptyMessage', {context: giftStyle})}
      />
    );
  }
  return (
    <QueryState query={latest} hasBanner={false}>
      {({items}) => (
        <>
          <View>
            <SectionHeader
              title={t('wallet.transactions.title')}
              action={{label: t('common.seeAll'), onPress: onSeeAll}}
            />
            <DividedRows>
              {items.map(item => (
                <TransactionRow
                  key={item.id}
                  transaction={item}
                  giftStyle={giftStyle}
                  onPress={() => setSelected(item)}
                />
              ))}
            </DividedRows>
          </View>
          <ExportCard eventId={eventId} />
          {selected && (
            <TransactionSheet
              selected={selected}
              giftStyle={giftStyle}
              transactions={items}
              onClose={() => setSelected(undefined)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
