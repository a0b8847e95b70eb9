import type {Schemas} from '../../api/types';
import type {Tone} from '../../constants/colors';
import {i18n} from '../../locales/i18n';
import {formatCalendarDate, formatRecentTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';

type Pledge = Schemas['Pledge'];

const toneByState = {
  unpaid: 'neutral',
  partPaid: 'warning',
  overdue: 'error',
  paid: 'success',
  written_off: 'neutral',
} satisfies Record<string, Tone>;

function getState({status, isOverdue, paidKobo}: Pledge): keyof typeof toneByState {
  if (status !== 'open') {
    return status;
  }
  if (isOverdue) {
    return 'overdue';
  }
  return paidKobo > 0 ? 'partPaid' : 'unpaid';
}

/** With the context `amount`, the label says what the amount above it is. */
export function describeState(pledge: Pledge, context?: 'amount'): {label: string; tone: Tone} {
  const state = getState(pledge);
  return {label: i18n.t(`pledges.states.${state}`, {context}), tone: toneByState[state]};
}

/** Returns the amount that the pledge's status is about. */
export function getStatusAmountKobo({
  status,
  balanceKobo,
  paidKobo,
  writtenOffKobo,
}: Pledge): number {
  return {open: balanceKobo, paid: paidKobo, written_off: writtenOffKobo}[status];
}

export function describeDueDate({status, dueAt, isOverdue}: Pledge): string | undefined {
  if (status !== 'open' || !dueAt) {
    return undefined;
  }
  return i18n.t(isOverdue ? 'pledges.wasDue' : 'pledges.due', {date: formatCalendarDate(dueAt)});
}

export function hasFailedReminder({lastReminder}: Pick<Pledge, 'lastReminder'>): boolean {
  return lastReminder?.status === 'failed' || lastReminder?.status === 'unreachable';
}

export function describeReminder({status, cause, createdAt}: Schemas['ReminderOutcome']): string {
  const outcome = i18n.t(`pledges.reminders.outcomes.${status}`, {
    time: formatRecentTime(createdAt),
  });
  // The server's advice for an unreachable number is email, which a reminder does not fall back to.
  return cause && status !== 'unreachable' ? `${outcome} ${cause}` : outcome;
}

export function summarizePledge({displayName, amountKobo}: Pledge): string {
  return i18n.t('pledges.form.summary', {name: displayName, amount: formatNaira(amountKobo)});
}
