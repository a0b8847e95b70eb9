import type {Schemas} from '../../api/types';
import {formatPhone} from '../../utils/text';

/** Keeps a phone number on one line, where the host checks it digit by digit. */
export function formatContact({phone = '', email}: Schemas['Contact']): string {
  return email ?? formatPhone(phone).replace(/ /g, '\u00a0');
}
