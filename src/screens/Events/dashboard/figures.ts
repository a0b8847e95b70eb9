import {computePercentage} from '../../../components/indicators/Progress';
import {i18n} from '../../../locales/i18n';
import {formatCalendarDate} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {describeDays} from '../../../utils/subEvents';
import {formatCount, joinDetails} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';
import type {DashboardState} from './phase';

/** The two lines of a StatTile. */
export interface Figure {
  value: string;
  caption: string;
}

function formatFraction(part: number, total: number): string {
  return i18n.t('dashboard.fraction', {part: formatCount(part), total: formatCount(total)});
}

export function findSprayFigure({dashboard}: DashboardState): Figure | undefined {
  if (dashboard.sprayCount === 0) {
    return undefined;
  }
  return {
    value: formatNaira(dashboard.sprayedKobo),
    caption: i18n.t('dashboard.sprayCount', {
      context: dashboard.giftStyle,
      count: dashboard.sprayCount,
      formattedCount: formatCount(dashboard.sprayCount),
    }),
  };
}

export function findGiftBookFigure({dashboard}: DashboardState): Figure | undefined {
  if (dashboard.recordedGiftCount === 0) {
    return undefined;
  }
  return {
    value: formatNaira(dashboard.recordedKobo),
    caption: i18n.t('dashboard.figures.recorded', toPluralValues(dashboard.recordedGiftCount)),
  };
}

export function findGuestFigure({phase, dashboard}: DashboardState): Figure | undefined {
  const listedCount = dashboard.guests.all;
  if (listedCount === 0) {
    return undefined;
  }
  const {guests} = dashboard.currentSubEvent ?? dashboard;
  if (guests.checkedIn > 0 || (phase === 'eventDay' && guests.accepted > 0)) {
    return {
      value: formatFraction(guests.checkedIn, guests.accepted),
      caption: i18n.t('dashboard.figures.passesScanned'),
    };
  }
  return {
    value: formatCount(listedCount),
    caption: i18n.t('dashboard.figures.listed', {count: listedCount}),
  };
}

export function findTableFigure({dashboard: {seating}}: DashboardState): Figure | undefined {
  if (seating.tableCount === 0) {
    return undefined;
  }
  return {
    value: i18n.t('dashboard.figures.seated', {total: formatCount(seating.seatedCount)}),
    caption:
      seating.unseatedCount > 0
        ? i18n.t('dashboard.figures.unseated', toPluralValues(seating.unseatedCount))
        : i18n.t('dashboard.figures.atTables', toPluralValues(seating.tableCount)),
  };
}

export function findSessionFigure({
  event: {subEvents},
  dashboard,
}: DashboardState): Figure | undefined {
  const checkpoint = dashboard.checkpoints?.find(({admittedCount}) => admittedCount > 0);
  if (checkpoint) {
    const {kind, name, admittedCount} = checkpoint;
    return {
      value: i18n.t(`checkpoints.tile.values.${kind}`, {total: formatCount(admittedCount)}),
      caption: i18n.t('checkpoints.tile.caption', {name}),
    };
  }
  return (
    subEvents && {
      value: i18n.t('sessions.total', {total: subEvents.length}),
      caption: describeDays(subEvents),
    }
  );
}

export function findMessageFigure({dashboard}: DashboardState): Figure | undefined {
  const {scheduledMessageCount, sentMessageCount, nextMessageAt} = dashboard;
  if (nextMessageAt) {
    return {
      value: i18n.t('dashboard.figures.scheduled', {total: formatCount(scheduledMessageCount)}),
      caption: i18n.t('dashboard.figures.nextMessage', {date: formatCalendarDate(nextMessageAt)}),
    };
  }
  if (sentMessageCount === 0) {
    return undefined;
  }
  return {
    value: i18n.t('dashboard.figures.sent', {total: formatCount(sentMessageCount)}),
    caption: i18n.t('dashboard.figures.noneScheduled'),
  };
}

export function findRegistryFigure({dashboard}: DashboardState): Figure | undefined {
  const {fundCount, registryItemCount, giftCount} = dashboard;
  if (giftCount > 0) {
    return {
      value: formatNaira(dashboard.giftedKobo),
      caption: i18n.t('dashboard.figures.fromGifts', toPluralValues(giftCount)),
    };
  }
  if (fundCount + registryItemCount === 0) {
    return undefined;
  }
  return {
    value: i18n.t('dashboard.figures.entryCount', {total: fundCount + registryItemCount}),
    caption: joinDetails(
      fundCount > 0 && i18n.t('dashboard.figures.fundCount', {count: fundCount}),
      registryItemCount > 0 && i18n.t('dashboard.figures.itemCount', {count: registryItemCount}),
    ),
  };
}

export function findTicketFigure({dashboard}: DashboardState): Figure | undefined {
  if (dashboard.ticketCapacity === 0) {
    return undefined;
  }
  return {
    value: formatCount(dashboard.ticketsSold),
    caption: i18n.t('dashboard.figures.soldOf', {total: formatCount(dashboard.ticketCapacity)}),
  };
}

export function findShopFigure({dashboard: {shop}}: DashboardState): Figure | undefined {
  if (shop?.totals.orderCount) {
    return {
      value: formatNaira(shop.totals.receivedKobo),
      caption: i18n.t('dashboard.figures.fromOrders', toPluralValues(shop.totals.orderCount)),
    };
  }
  if (!shop?.productCount) {
    return undefined;
  }
  return {
    value: i18n.t('dashboard.figures.productCount', {count: shop.productCount}),
    caption: i18n.t('dashboard.figures.noOrders'),
  };
}

export function findQuestionFigure({dashboard}: DashboardState): Figure | undefined {
  if (dashboard.questionCount === 0) {
    return undefined;
  }
  return {
    value: i18n.t('dashboard.figures.asked', {total: dashboard.questionCount}),
    caption: i18n.t('dashboard.figures.seeAnswers'),
  };
}

export function findVendorFigure({phase, dashboard}: DashboardState): Figure | undefined {
  const {vendorCount, vendorOwedKobo} = dashboard;
  if (vendorCount === 0) {
    return undefined;
  }
  if (phase === 'eventDay') {
    return {
      value: formatFraction(dashboard.vendorArrivedCount, vendorCount),
      caption: i18n.t('dashboard.figures.arrived'),
    };
  }
  return {
    value: i18n.t('dashboard.figures.booked', {total: formatCount(vendorCount)}),
    caption:
      vendorOwedKobo > 0
        ? i18n.t('dashboard.figures.toPay', {amount: formatNaira(vendorOwedKobo)})
        : i18n.t('dashboard.figures.nothingToPay'),
  };
}

export function findStaffFigure({dashboard}: DashboardState): Figure | undefined {
  if (dashboard.staffCount === 0) {
    return undefined;
  }
  return {
    value: i18n.t('dashboard.figures.staffCount', {count: dashboard.staffCount}),
    caption: i18n.t('dashboard.figures.checkerCount', {count: dashboard.checkerCount}),
  };
}

export function findWalletFigure({dashboard}: DashboardState): Figure | undefined {
  const {availableKobo, pendingKobo} = dashboard;
  if (availableKobo !== 0) {
    return {value: formatNaira(availableKobo), caption: i18n.t('dashboard.figures.available')};
  }
  return pendingKobo !== 0
    ? {value: formatNaira(pendingKobo), caption: i18n.t('dashboard.figures.pending')}
    : undefined;
}

export function findAttendanceFigure({dashboard: {guests}}: DashboardState): Figure | undefined {
  if (guests.checkedIn === 0) {
    return undefined;
  }
  return {
    value: `${computePercentage(guests.checkedIn, guests.accepted)}%`,
    caption: i18n.t('dashboard.figures.attendance'),
  };
}
