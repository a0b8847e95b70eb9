import {useNavigation} from '@react-navigation/native';
import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {TextButton} from '../../components/buttons/TextButton';
import {PaymentNotice} from './PaymentNotice';
import {buildResumeParams} from './usePendingPayments';
import type {ProductCheckout} from './useProductCheckout';

/** Shows an unresolved payment in place of `children`, which hold the button that would pay again. */
export function RepeatPaymentGuard({
  checkout,
  isOnDark,
  children,
}: PropsWithChildren<{checkout: ProductCheckout; isOnDark?: boolean}>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [ignoredPaymentId, setIgnoredPaymentId] = useState<string>();
  const {unresolved, payment} = checkout;

  if (!unresolved || unresolved.paymentId === ignoredPaymentId) {
    return children;
  }
  return (
    <>
      <PaymentNotice payment={payment} />
      <Button
        label={t('checkout.banner.viewLabel')}
        onPress={() => navigation.navigate('Checkout', buildResumeParams(unresolved))}
      />
      <TextButton
        label={t('checkout.actions.startAnother')}
        color={isOnDark ? 'accent' : undefined}
        onPress={() => setIgnoredPaymentId(unresolved.paymentId)}
      />
    </>
  );
}
