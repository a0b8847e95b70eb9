import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Percent from 'lucide-react-native/icons/percent';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSaveDiscount} from '../../../api/savedDiscount';
import {useApplyDiscountCode} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Notice} from '../../../components/indicators/Notice';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {joinDetails} from '../../../utils/text';
import {describeDiscount} from '../discounts/describeDiscount';

interface DiscountFieldProps {
  catalog: Schemas['TicketCatalog'];
  inviteToken?: string;
  /** Whether the code, if there is one, has no effect on the tier that is being ordered. */
  isForOtherTier?: boolean;
}

/** Shows the buyer's code for the event of `catalog`, or asks for one. */
export function DiscountField({catalog, inviteToken, isForOtherTier}: DiscountFieldProps) {
  const {t} = useTranslation();
  const [isEntering, setIsEntering] = useState(false);
  return (
    <>
      {catalog.discount || catalog.discountError ? (
        <CodeNotice catalog={catalog} isForOtherTier={isForOtherTier} />
      ) : (
        <Card variant="muted" hasRows>
          <DetailRow
            icon={Percent}
            label={t('discounts.buyer.prompt')}
            onPress={() => setIsEntering(true)}
          />
        </Card>
      )}
      {isEntering && (
        <CodeEntrySheet
          eventId={catalog.event.id}
          inviteToken={inviteToken}
          onClose={() => setIsEntering(false)}
        />
      )}
    </>
  );
}

function CodeNotice({catalog: {discount}, isForOtherTier}: DiscountFieldProps) {
  const {t} = useTranslation();
  const saveDiscount = useSaveDiscount();
  const removeButton = (
    <TextButton
      label={t('common.remove')}
      accessibilityLabel={t('discounts.buyer.remove')}
      color={discount && !isForOtherTier ? 'success' : 'warning'}
      onPress={() => saveDiscount(null)}
    />
  );
  if (!discount || isForOtherTier) {
    return (
      <Notice
        tone="warning"
        icon={CircleAlert}
        title={t(`discounts.buyer.${discount ? 'otherTierTitle' : 'refusedTitle'}`)}
        trailing={removeButton}
      />
    );
  }
  const count = discount.remainingUseCount;
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      title={t('discounts.buyer.applied', {code: discount.code})}
      message={joinDetails(
        describeDiscount(discount),
        count !== undefined && t('discounts.terms.covers', {count}),
      )}
      trailing={removeButton}
    />
  );
}

interface CodeEntrySheetProps {
  eventId: string;
  inviteToken?: string;
  onClose: () => void;
}

function CodeEntrySheet({eventId, inviteToken, onClose}: CodeEntrySheetProps) {
  const {t} = useTranslation();
  const applyCode = useApplyDiscountCode(eventId, inviteToken);
  const form = useForm({defaultValues: {discountCode: ''}});
  return (
    <FormSheet
      title={t('discounts.buyer.sheetTitle')}
      form={form}
      submitLabel={t('discounts.buyer.apply')}
      onSubmit={values => applyCode(values.discountCode)}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="discountCode"
        label={t('discounts.form.code')}
        rules={{validate: input => input.trim() !== '' || t('discounts.buyer.required')}}
        autoFocus
        {...inputPresets.code}
      />
    </FormSheet>
  );
}
