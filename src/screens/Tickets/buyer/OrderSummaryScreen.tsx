import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCreateTicketOrder, useTicketCatalog} from '../../../api/tickets';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DividedRows} from '../../../components/layout/Divider';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {FormError} from '../../../components/forms/FormError';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {Text} from '../../../components/text/Text';
import {useSession} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {formatNaira} from '../../../utils/money';
import {formatPhone} from '../../../utils/text';
import {CompanyField} from '../../Checkout/CompanyField';
import {RepeatPaymentGuard} from '../../Checkout/RepeatPaymentGuard';
import {useCheckoutSubmit} from '../../Checkout/useCheckoutSubmit';
import {useProductCheckout} from '../../Checkout/useProductCheckout';
import {fillAnswers} from '../../Questions/answers/answerValues';
import {formatPrice} from '../formatPrice';
import {TierSessions} from '../TierSessions';
import {BuyerFields, type BuyerValues} from './BuyerFields';
import {DiscountField} from './DiscountField';
import {useOffer} from './useOffer';

export function OrderSummaryScreen({route}: ScreenProps<'OrderSummary'>) {
  const {eventTitle, tier: chosenTier, quantity, inviteToken} = route.params;
  const {t} = useTranslation();
  const user = useSession(state => state.session?.user);
  const createOrder = useCreateTicketOrder();
  const catalog = useTicketCatalog(chosenTier.eventId, inviteToken).data;
  const listedTier = catalog?.tiers.find(({id}) => id === chosenTier.id);
  const tier = listedTier ?? chosenTier;
  const questions = catalog?.questions ?? [];
  const checkout = useProductCheckout(tier.id);
  const {offer, holdOffer} = useOffer(tier, catalog?.discount);
  const expectedAmountKobo = offer.payableKobo * quantity;
  const discountKobo = offer.regularKobo * quantity - expectedAmountKobo;
  const isFree = expectedAmountKobo === 0;
  const canChangeCode = !listedTier || (!listedTier.isHidden && listedTier.priceKobo > 0);
  const total = formatPrice(expectedAmountKobo);
  const form = useForm<BuyerValues>({
    defaultValues: {
      buyerName: catalog?.guestName ?? user?.displayName ?? '',
      buyerPhone: formatPhone(user?.phone ?? ''),
      payerEmail: user?.email ?? '',
      attendeeNames: Array.from({length: quantity}, () => ''),
      attendeeContacts: Array.from({length: quantity}, () => ''),
      companyName: '',
      attendeeAnswers: Array.from({length: quantity}, () => fillAnswers(questions)),
    },
  });

  const submitOrder = useCheckoutSubmit(form, checkout, (values, previousPaymentId) =>
    holdOffer(
      createOrder.mutateAsync({
        ...values,
        attendeeAnswers: questions.length > 0 ? values.attendeeAnswers : undefined,
        tierId: tier.id,
        quantity,
        inviteToken,
        previousPaymentId,
        expectedAmountKobo,
        discountCode: offer.discount?.token,
      }),
    ),
  );

  const footer = (
    <RepeatPaymentGuard checkout={checkout}>
      <OfflineNotice />
      <FormError control={form.control} />
      <Button
        label={
          isFree
            ? t('tickets.summary.claim', {count: quantity})
            : t('tickets.summary.pay', {amount: total})
        }
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submitOrder}
      />
    </RepeatPaymentGuard>
  );

  return (
    <Screen
      header={<Header title={t('tickets.summary.title')} caption={eventTitle} />}
      footer={footer}>
      <ScrollContent>
        <Card variant="brand" hasRows>
          <DividedRows>
            <DetailRow label={t('tickets.summary.ticket')} value={tier.name} />
            {listedTier?.subEvents && <TierSessions subEvents={listedTier.subEvents} />}
            <DetailRow
              label={t('tickets.buy.quantity')}
              value={t('tickets.summary.line', {quantity, name: formatPrice(offer.regularKobo)})}
            />
            {offer.discount && discountKobo > 0 && (
              <DetailRow
                label={t('discounts.buyer.line', {code: offer.discount.code})}
                value={formatNaira(-discountKobo)}
              />
            )}
            <DetailRow
              label={t('tickets.buy.total')}
              control={
                <Text variant="headingSmall" isNumeric>
                  {total}
                </Text>
              }
            />
          </DividedRows>
        </Card>
        {catalog && canChangeCode && (
          <DiscountField
            catalog={catalog}
            inviteToken={inviteToken}
            isForOtherTier={!offer.discount}
          />
        )}
        <FormProvider {...form}>
          <BuyerFields quantity={quantity} questions={questions} />
        </FormProvider>
        {!isFree && <CompanyField control={form.control} name="companyName" />}
      </ScrollContent>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
