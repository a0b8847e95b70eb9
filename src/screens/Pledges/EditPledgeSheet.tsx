import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useGiftOptions} from '../../api/giftBook';
import {buildPledgeRequests} from '../../api/pledges';
import type {Schemas} from '../../api/types';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {FormSheet} from '../../components/forms/FormSheet';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {formatAmountInput, formatNaira} from '../../utils/money';
import {formatPhone} from '../../utils/text';
import {GiverField} from '../GiftBook/record/GiverField';
import {PledgeTermsFields} from './PledgeTermsFields';
import {convertToPledgeInput, validateGiver, type PledgeValues} from './pledgeValues';

export function EditPledgeSheet({
  pledge,
  onClose,
}: {
  pledge: Schemas['Pledge'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const options = useGiftOptions(pledge.eventId).data;
  const form = useForm<PledgeValues>({
    defaultValues: {
      amountKobo: formatNaira(pledge.amountKobo),
      giver: {name: pledge.displayName, guestId: pledge.guestId},
      purpose: pledge.fundId ?? 'spray',
      dueAt: pledge.dueAt ?? '',
      phone: pledge.phone ? formatPhone(pledge.phone) : '',
    },
  });
  const savePledge = useSaveForm(form, {
    requests: buildPledgeRequests(pledge.eventId),
    recordId: pledge.id,
    convertToInput: convertToPledgeInput,
  });

  return (
    <FormSheet
      title={t('pledges.actions.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={savePledge}
      onClose={onClose}>
      <FormAmountField
        control={form.control}
        name="amountKobo"
        label={t('pledges.form.amount')}
        formatInput={formatAmountInput}
      />
      <Controller
        control={form.control}
        name="giver"
        rules={{validate: validateGiver}}
        render={({field: {ref, value, onChange}, fieldState: {error}}) => (
          <GiverField
            ref={ref}
            eventId={pledge.eventId}
            placeholder={t('pledges.form.giverPlaceholder')}
            value={value}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
      <PledgeTermsFields options={options} />
    </FormSheet>
  );
}
