import type {Schemas} from '../../../api/types';
import {i18n} from '../../../locales/i18n';
import {formatNaira} from '../../../utils/money';
import {formatCount} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';
import type {FeatureName} from './features';
import type {DashboardState} from './phase';

/** The figure that leads a phase. Its card replaces the tile of `featureName`. */
export interface Headline {
  featureName: FeatureName;
  value: string;
  unit?: string;
  caption: string;
  note?: string;
  health?: Schemas['Health'];
  progress?: {value: number; total: number};
}

export function findHeadline({phase, dashboard}: DashboardState): Headline | undefined {
  switch (phase) {
    case 'planning':
      return buildReplyHeadline(dashboard.guests);
    case 'eventDay':
      return buildArrivalHeadline(dashboard);
    case 'ended':
      return findWalletHeadline(dashboard) ?? findAttendanceHeadline(dashboard.guests);
    case 'cancelled':
      return findWalletHeadline(dashboard);
    case 'draft':
    case 'noGuests':
      return undefined;
  }
}

function buildReplyHeadline({all, accepted, expectedPeople}: Schemas['GuestCounts']): Headline {
  const companionCount = expectedPeople - accepted;
  const acceptances = i18n.t('dashboard.headline.accepted', toPluralValues(accepted));
  return {
    featureName: 'guests',
    note: i18n.t('dashboard.headline.listed', {total: formatCount(all)}),
    value: formatCount(expectedPeople),
    unit: i18n.t('dashboard.headline.coming', {count: expectedPeople}),
    caption:
      companionCount > 0
        ? i18n.t('dashboard.headline.bringing', {acceptances, total: formatCount(companionCount)})
        : acceptances,
  };
}

function buildArrivalHeadline(dashboard: Schemas['Dashboard']): Headline {
  const {guests} = dashboard.currentSubEvent ?? dashboard;
  return {
    featureName: 'commandCenter',
    health: dashboard.health,
    value: formatCount(guests.admittedPeople),
    unit: i18n.t('dashboard.headline.admitted', {count: guests.admittedPeople}),
    progress: {value: guests.admittedPeople, total: guests.expectedPeople},
    caption:
      guests.expectedPeople > 0
        ? i18n.t('dashboard.headline.remaining', {
            ...toPluralValues(guests.expectedPeople - guests.admittedPeople),
            expectedTotal: formatCount(guests.expectedPeople),
          })
        : i18n.t('dashboard.headline.noneExpected'),
  };
}

function findWalletHeadline(dashboard: Schemas['Dashboard']): Headline | undefined {
  const isEmpty = dashboard.availableKobo === 0 && dashboard.pendingKobo === 0;
  return isEmpty ? undefined : buildWalletHeadline(dashboard);
}

export function buildWalletHeadline({
  availableKobo,
  pendingKobo,
}: Pick<Schemas['Wallet'], 'availableKobo' | 'pendingKobo'>): Headline {
  return {
    featureName: 'wallet',
    note: i18n.t('dashboard.headline.available'),
    value: formatNaira(availableKobo),
    caption:
      pendingKobo > 0
        ? i18n.t('dashboard.headline.pending', {amount: formatNaira(pendingKobo)})
        : i18n.t('dashboard.headline.settled'),
  };
}

function findAttendanceHeadline(guests: Schemas['GuestCounts']): Headline | undefined {
  if (guests.admittedPeople === 0) {
    return undefined;
  }
  return {
    featureName: 'analytics',
    value: formatCount(guests.admittedPeople),
    unit: i18n.t('dashboard.headline.attended', {count: guests.admittedPeople}),
    caption: i18n.t('dashboard.headline.expected', {total: formatCount(guests.expectedPeople)}),
  };
}
