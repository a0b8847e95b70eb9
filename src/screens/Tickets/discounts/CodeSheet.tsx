import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useRef, useState} from 'react';
import {useController, useForm, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {buildCodeRequests, type DiscountCode} from '../../../api/discounts';
import type {Schemas} from '../../../api/types';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormPillField} from '../../../components/forms/FormPillField';
import {FormQuantityField} from '../../../components/forms/FormQuantityField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {Notice} from '../../../components/indicators/Notice';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DateTimeSheet} from '../../../components/overlays/DateTimeSheet';
import {Text} from '../../../components/text/Text';
import {useDevice} from '../../../context/services';
import type {StackRoutes} from '../../../navigation/types';
import {formatDateTime} from '../../../utils/dates';
import {
  convertToCodeInput,
  convertToCodeValues,
  discountKinds,
  suggestUnlockCode,
  type CodeValues,
} from './codeValues';

interface CodeSheetProps {
  eventId: string;
  tiers: Schemas['TicketTier'][];
  /** Absent for a new code. */
  code?: DiscountCode;
  /** The tier that a new code starts out unlocking. */
  hiddenTier?: StackRoutes['DiscountCodes']['hiddenTier'];
  /** Receives the code that the sheet has created, if any. */
  onClose: (createdCode?: DiscountCode) => void;
}

export function CodeSheet({eventId, tiers, code, hiddenTier, onClose}: CodeSheetProps) {
  const {t} = useTranslation();
  const {crypto} = useDevice();
  const [defaultValues] = useState(() =>
    convertToCodeValues(hiddenTier ? suggestUnlockCode(hiddenTier, crypto.createUuid()) : code),
  );
  const form = useForm<CodeValues>({defaultValues});
  const savedCode = useRef<DiscountCode>(undefined);
  const saveCode = useSaveForm(form, {
    requests: buildCodeRequests(eventId),
    recordId: code?.id,
    convertToInput: values => convertToCodeInput(values, tiers),
  });
  const newCodeTitle = hiddenTier
    ? t('discounts.form.unlockTitle', {name: hiddenTier.name})
    : t('discounts.add');

  return (
    <FormSheet
      title={code ? t('discounts.form.edit') : newCodeTitle}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async values => {
        savedCode.current = await saveCode(values);
      }}
      onClose={() => onClose(code ? undefined : savedCode.current)}>
      {hiddenTier && <Notice tone="info" icon={EyeOff} title={t('discounts.form.unlockNote')} />}
      <FormTextField
        control={form.control}
        name="code"
        label={t('discounts.form.code')}
        placeholder={t('discounts.form.codePlaceholder')}
        hint={t('discounts.form.codeHint')}
        {...inputPresets.code}
      />
      <DiscountFields tiers={tiers} />
      <FormQuantityField
        control={form.control}
        name="maxUses"
        label={t('discounts.form.maxUses')}
        placeholder={t('discounts.form.maxUsesPlaceholder')}
        hint={t('discounts.form.maxUsesHint')}
        isOptional
      />
      <ExpiryField />
    </FormSheet>
  );
}

function DiscountFields({tiers}: Pick<CodeSheetProps, 'tiers'>) {
  const {t} = useTranslation();
  const {control, formState} = useFormContext<CodeValues>();
  const kind = useController({control, name: 'kind'}).field;
  const choices = tiers.filter(
    tier => tier.status !== 'archived' || formState.defaultValues?.tierIds?.includes(tier.id),
  );
  const canUnlock = kind.value === 'unlock' || choices.some(tier => tier.isHidden);
  return (
    <>
      <SegmentedControl
        options={discountKinds
          .filter(value => value !== 'unlock' || canUnlock)
          .map(value => ({value, label: t(`discounts.form.kinds.${value}`)}))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'percent' && (
        <FormQuantityField
          control={control}
          name="percentOff"
          label={t('discounts.form.percent')}
          hint={t('discounts.form.percentHint')}
        />
      )}
      {kind.value === 'amount' && (
        <FormAmountField
          control={control}
          name="amountOffKobo"
          label={t('discounts.form.amount')}
          hint={t('discounts.form.amountHint')}
        />
      )}
      <View>
        <FormPillField
          name="tierIds"
          label={t('discounts.form.tiers')}
          options={choices.map(({id, name, isHidden}) => ({
            value: id,
            label: isHidden ? t('discounts.form.hiddenTier', {name}) : name,
          }))}
        />
        <Text variant="caption" color="textSecondary">
          {t(kind.value === 'unlock' ? 'discounts.form.unlockHint' : 'discounts.form.tiersHint')}
        </Text>
      </View>
    </>
  );
}

function ExpiryField() {
  const {t} = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const {field, fieldState} = useController<CodeValues, 'expiresAt'>({name: 'expiresAt'});
  return (
    <Card variant="muted" hasRows>
      <DetailRow
        icon={CalendarX}
        label={t('discounts.form.expiry')}
        value={field.value && formatDateTime(field.value)}
        placeholder={t('discounts.form.expiryPlaceholder')}
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimeSheet
          title={t('discounts.form.expiry')}
          value={field.value || new Date().toISOString()}
          onChange={field.onChange}
          onRemove={field.value ? () => field.onChange('') : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
