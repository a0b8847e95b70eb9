import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCreatePurchase, usePublicRegistry} from '../../../api/registry';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {
  emptyGiverValues,
  FormGiverFields,
  selectGiver,
} from '../../../components/forms/FormGiverFields';
import {useGiverForm, type GiverValues} from '../../../components/forms/useGiverForm';
import {FormTextField} from '../../../components/forms/FormTextField';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Stepper} from '../../../components/inputs/Stepper';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {ScreenProps} from '../../../navigation/types';
import {CompanyField} from '../../Checkout/CompanyField';
import {useInviteToken} from '../../Checkout/useInviteToken';
import {ItemRow} from '../ItemRow';
import {GiftFormScreen} from './GiftFormScreen';

type PurchaseValues = GiverValues & {payerEmail: string; companyName: string};

export function BuyItemScreen({route}: ScreenProps<'BuyItem'>) {
  const {publicSlug, itemId, guestName} = route.params;
  const {t} = useTranslation();
  const registryQuery = usePublicRegistry(publicSlug);
  const createPurchase = useCreatePurchase();
  const inviteToken = useInviteToken();
  const form = useGiverForm<PurchaseValues>(
    {defaultValues: {...emptyGiverValues, payerEmail: '', companyName: ''}},
    guestName,
  );
  const [chosenQuantity, setChosenQuantity] = useState(1);

  const items = registryQuery.data?.items ?? [];
  const item = items.find(({id}) => id === itemId);
  const quantity = Math.min(chosenQuantity, item?.maxOrderQuantity ?? 0);
  const amountKobo = item && quantity > 0 ? item.priceKobo * quantity : undefined;
  const quantityLabel = t('registry.item.quantity');

  function startCheckout(
    {payerEmail, companyName, ...giver}: PurchaseValues,
    previousPaymentId?: string,
  ) {
    return createPurchase.mutateAsync({
      publicSlug,
      itemId,
      quantity,
      payerEmail,
      companyName: companyName || undefined,
      previousPaymentId,
      expectedAmountKobo: amountKobo,
      ...selectGiver(giver, inviteToken),
    });
  }

  return (
    <GiftFormScreen
      title={t('registry.item.buyTitle')}
      productId={itemId}
      registryQuery={registryQuery}
      form={form}
      amountKobo={amountKobo}
      startCheckout={startCheckout}>
      {item && (
        <>
          <Card variant="muted" style={styles.card}>
            <ItemRow
              item={item}
              itemIndex={items.indexOf(item)}
              action={
                quantity === 0 && (
                  <StatusChip tone="success" icon={Check} label={t('registry.item.gifted')} />
                )
              }
            />
            <Text variant="caption" color="textSecondary">
              {t('registry.item.cashNote')}
            </Text>
          </Card>
          {item.maxOrderQuantity > 1 && (
            <DetailRow
              label={quantityLabel}
              control={
                <Stepper
                  label={quantityLabel}
                  value={quantity}
                  min={1}
                  max={item.maxOrderQuantity}
                  onChange={setChosenQuantity}
                />
              }
            />
          )}
          <FormGiverFields form={form} />
          <FormTextField
            {...inputPresets.email}
            control={form.control}
            name="payerEmail"
            label={t('common.contact.emailLabel')}
            hint={t('registry.item.emailHint')}
            isOptional
          />
          <CompanyField control={form.control} name="companyName" />
        </>
      )}
    </GiftFormScreen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
