import {usePreventRemove} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import type {CheckoutStep, ScreenProps} from '../../navigation/types';
import {chooseUrlAction} from './checkoutUrls';
import {getPaymentOutcome, isCheckoutClosed} from './paymentOutcome';
import {PaymentActions} from './PaymentActions';
import {PaymentStatus} from './PaymentStatus';
import {PaystackPage} from './PaystackPage';
import {usePaymentPolling} from './usePaymentPolling';
import {usePendingPaymentRecord} from './usePendingPayments';

type CheckoutParams = ScreenProps<'Checkout'>['route']['params'];

/** The screens that replace the thank-you after a success. */
const purchaseRoutes: Partial<Record<Schemas['PaymentKind'], 'ThrowNotes' | 'TicketOrder'>> = {
  spray: 'ThrowNotes',
  ticket: 'TicketOrder',
};

export function CheckoutScreen({navigation, route: {params}}: ScreenProps<'Checkout'>) {
  const {paymentId, checkoutUrl} = params;
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const queryClient = useQueryClient();
  const [step, setStep] = useState(() => getInitialStep(params));
  // Going back only hides the page, so that "Continue paying" finds the payer's input.
  const [isPageMounted, setIsPageMounted] = useState(step === 'paying');
  const {payment, hasTimedOut, startPolling} = usePaymentPolling(paymentId, step !== 'paying');
  const outcome = getPaymentOutcome(payment, step, hasTimedOut);
  const isPaying = step === 'paying' && payment?.status !== 'succeeded';
  const paidKind = outcome === 'paid' ? payment?.kind : undefined;

  function showStatus(nextStep: CheckoutStep) {
    setStep(nextStep);
    startPolling({isAfterAttempt: nextStep === 'submitted'});
  }

  function exitPage(nextStep: CheckoutStep) {
    setIsPageMounted(false);
    showStatus(nextStep);
  }

  function showPage() {
    setIsPageMounted(true);
    setStep('paying');
  }

  /** A reversed charge cannot be paid again. Its form is below this screen, unless the checkout was resumed. */
  function startNewPayment() {
    if (params.initialStep && payment?.originUrl) {
      sharing.openUrl(payment.originUrl).catch(showErrorToast);
    }
    navigation.goBack();
  }

  function choosePayAction() {
    if (payment?.returnReason === 'charge_reversed') {
      return startNewPayment;
    }
    return checkoutUrl && !isCheckoutClosed(payment) ? showPage : undefined;
  }

  usePendingPaymentRecord(params, step, outcome);
  usePreventRemove(isPaying, () => showStatus('closed'));

  useEffect(() => {
    if (!paidKind) {
      return;
    }
    // The payment changed totals and stock without any write by this app.
    queryClient.invalidateQueries();
    const purchaseRoute = purchaseRoutes[paidKind];
    if (purchaseRoute) {
      navigation.replace(purchaseRoute, {paymentId});
    } else if (paidKind === 'shop') {
      // This returns to the order whose balance was paid, and replaces this screen for a new order.
      navigation.popTo('BuyerOrder', {paymentId});
    }
  }, [paidKind, paymentId, navigation, queryClient]);

  return (
    <Screen
      header={
        <Header title={t('checkout.title')} caption={t('checkout.caption')} backIcon="close" />
      }
      footer={
        !isPaying && (
          <PaymentActions
            outcome={outcome}
            onPay={choosePayAction()}
            onCheck={() => startPolling()}
            onLeave={navigation.goBack}
          />
        )
      }>
      {isPageMounted && checkoutUrl !== undefined && (
        <View
          collapsable={false}
          aria-hidden={!isPaying}
          style={isPaying ? styles.page : styles.hidden}>
          <PaystackPage paymentId={paymentId} checkoutUrl={checkoutUrl} onExit={exitPage} />
        </View>
      )}
      {!isPaying && <PaymentStatus outcome={outcome} payment={payment} />}
    </Screen>
  );
}

function getInitialStep({paymentId, checkoutUrl, initialStep}: CheckoutParams): CheckoutStep {
  // The checkout URL of a free order is the callback itself.
  const hasPage = checkoutUrl && chooseUrlAction(checkoutUrl, paymentId).type === 'load';
  return initialStep ?? (hasPage ? 'paying' : 'submitted');
}

const styles = StyleSheet.create({
  page: {flex: 1},
  // With `display: 'none'`, React Native would destroy the native view and its page.
  hidden: {height: 0, overflow: 'hidden'},
});
