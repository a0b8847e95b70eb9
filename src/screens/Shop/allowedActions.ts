import {isActionAllowed} from '../../api/eventActions';
import type {Schemas} from '../../api/types';

/** What the user's role and the event's status allow in its shop. */
export function getShopActions(event: Schemas['Event']) {
  const canSettle = isActionAllowed(event, 'settle_orders');
  return {
    canEditProducts: event.permissions.includes('manage_shop') && event.status !== 'cancelled',
    canShare: isActionAllowed(event, 'sell_products'),
    canAddOrder: canSettle,
    canRemind: canSettle,
    canScan: canSettle && event.permissions.includes('scan_passes'),
  };
}

/** What the user's role, the event's status and the order's own state allow for `order`. */
export function getOrderActions(event: Schemas['Event'], order: Schemas['ShopOrder']) {
  const isOpen = order.status !== 'cancelled';
  const canSettle = isOpen && isActionAllowed(event, 'settle_orders');
  const canReturnUnits = isOpen && order.disputedKobo === 0;
  const isCollected = order.collectedAt !== undefined;
  return {
    canRecordPayment: canSettle && order.owedKobo > 0,
    canRemind: canSettle && order.owedKobo > 0 && Boolean(order.buyerPhone || order.buyerEmail),
    canMarkCollected: canSettle && !isCollected,
    canReplaceCode: canSettle && !isCollected,
    canUndoCollection: canSettle && isCollected,
    canVoidPayments: isOpen,
    canRefund: canReturnUnits && event.permissions.includes('manage_shop'),
    canCancel: canReturnUnits && order.paidKobo === 0 && !isCollected,
  };
}
