import {koboPerNaira} from '../../utils/money';

/** The smallest part payment, and the smallest balance that one may leave. */
export const minPartKobo = 100 * koboPerNaira;

/**
 * Returns the least that places an order of `totalKobo`, rounded up to whole naira.
 * server/testdata/part-payments.json tests it against the server.
 */
export function computeMinFirstPayment(totalKobo: number, minPaymentPercent: number): number {
  const minNaira = Math.ceil((totalKobo * minPaymentPercent) / (100 * koboPerNaira));
  const minKobo = Math.max(minNaira * koboPerNaira, minPartKobo);
  return totalKobo - minKobo < minPartKobo ? totalKobo : minKobo;
}
