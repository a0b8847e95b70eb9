import type {ScannerOrder} from '../db/OrderList';
import {searchPeople} from './guestSearch';

/** Returns the order whose number is `query`, followed by those that match by name or phone. */
export function searchOrders(orders: ScannerOrder[], query: string): ScannerOrder[] {
  const number = Number(query.trim().replace(/^#/, ''));
  const numberedOrders = orders.filter(order => order.number === number);
  const otherOrders = orders.filter(order => order.number !== number);
  return [...numberedOrders, ...searchPeople(otherOrders, query)];
}
