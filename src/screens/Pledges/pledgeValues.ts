import type {Schemas} from '../../api/types';
import type {Choice} from '../../components/overlays/ChoiceSheet';
import {i18n} from '../../locales/i18n';
import {requireKobo} from '../../utils/money';
import {convertPurpose, listPurposes} from '../GiftBook/purposes';
import type {Giver} from '../GiftBook/record/GiverField';

export interface PledgeValues {
  amountKobo: string;
  giver: Giver;
  /** A value of listPurposes. */
  purpose: string;
  /** An RFC 3339 time, or empty. */
  dueAt: string;
  phone: string;
}

/** A pledge can be paid through Ariya, where a gift without a fund is a spray and never a general gift. */
export function listPledgePurposes(options: Schemas['GiftOptions']): Choice[] {
  return listPurposes(options).filter(({value}) => value !== 'general');
}

export function convertToPledgePurpose(purpose: string): string {
  return convertPurpose(purpose).fundId ?? 'spray';
}

export function validateGiver({name}: Giver): true | string {
  return name.trim() !== '' || i18n.t('pledges.form.giverRequired');
}

export function convertToPledgeInput(values: PledgeValues): Schemas['PledgeInput'] {
  return {
    displayName: values.giver.name,
    guestId: values.giver.guestId,
    amountKobo: requireKobo(values.amountKobo),
    fundId: convertPurpose(values.purpose).fundId,
    dueAt: values.dueAt || undefined,
    phone: values.phone,
  };
}
