import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useOwnPayments} from '../../api/payments';
import type {Schemas} from '../../api/types';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {PagedList} from '../../components/lists/PagedList';
import {EmptyState} from '../../components/states/EmptyState';
import {Text} from '../../components/text/Text';
import type {ScreenProps} from '../../navigation/types';
import {PaymentRow} from './PaymentRow';

export function PaymentsScreen({navigation}: ScreenProps<'Payments'>) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const query = useOwnPayments();

  function openPayment(payment: Schemas['Payment']) {
    const {id, checkoutUrl} = payment;
    if (payment.status !== 'succeeded') {
      navigation.navigate('Checkout', {paymentId: id, checkoutUrl, initialStep: 'closed'});
      return;
    }
    // The receipt then opens offline too.
    queryClient.setQueryData(['/payments/{id}', {path: {id}}], payment, {
      updatedAt: query.dataUpdatedAt,
    });
    navigation.navigate('Receipt', {paymentId: id});
  }

  return (
    <Screen header={<Header title={t('checkout.list.title')} />}>
      <PagedList
        query={query}
        header={
          Boolean(query.data?.length) && (
            <Text variant="caption" color="textSecondary">
              {t('checkout.list.anonymousNote')}
            </Text>
          )
        }
        renderItem={payment => (
          <PaymentRow payment={payment} onPress={() => openPayment(payment)} />
        )}
        empty={
          <EmptyState
            illustration="gifts"
            title={t('checkout.list.emptyTitle')}
            message={t('checkout.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
