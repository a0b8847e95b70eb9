export function PendingPaymentBanner() {
  return null;
}
