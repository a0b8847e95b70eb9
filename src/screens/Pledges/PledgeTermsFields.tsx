import {Controller, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {FormTextField} from '../../components/forms/FormTextField';
import {inputPresets} from '../../components/inputs/inputPresets';
import {PurposeField} from '../GiftBook/record/PurposeField';
import {DueDateField} from './DueDateField';
import {convertToPledgePurpose, listPledgePurposes, type PledgeValues} from './pledgeValues';

/** A pledge's purpose, due date and phone, inside a FormProvider. The purpose waits for `options`. */
export function PledgeTermsFields({options}: {options?: Schemas['GiftOptions']}) {
  const {t} = useTranslation();
  const {control} = useFormContext<PledgeValues>();
  return (
    <>
      {options && (
        <Controller
          control={control}
          name="purpose"
          render={({field: {value, onChange}}) => (
            <PurposeField
              purposes={listPledgePurposes(options)}
              value={convertToPledgePurpose(value)}
              onChange={onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="dueAt"
        render={({field: {value, onChange}, fieldState: {error}}) => (
          <DueDateField value={value} error={error?.message} onChange={onChange} />
        )}
      />
      <FormTextField
        {...inputPresets.phone}
        control={control}
        name="phone"
        label={t('pledges.form.phone')}
        hint={t('pledges.form.phoneHint')}
        isOptional
      />
    </>
  );
}
