export const bankAccount = {
  bankCode: '058',
  bankName: 'Guaranty Trust Bank',
  accountNumber: '0123454821',
  accountName: 'OLAYINKA AKINTOLA',
};

export function buildWallet(overrides = {}) {
  return {
    eventId: 'event-1',
    availableKobo: 5_000_00,
    pendingKobo: 4_725_00,
    collectedKobo: 12_285_00,
    feeKobo: 560_00,
    providerFeeKobo: 315_00,
    platformFeeKobo: 245_00,
    refundedKobo: 0,
    paidOutKobo: 2_000_00,
    unfundedRefundKobo: 0,
    toppedUpKobo: 0,
    failedRefundKobo: 0,
    openDisputeKobo: 0,
    shortfallKobo: 0,
    minPayoutKobo: 1_000_00,
    maxPayoutKobo: 10_000_000_00,
    canClose: false,
    isClosed: false,
    isFrozen: false,
    bankAccount,
    ...overrides,
  };
}

/** Returns a pending spray of ₦5,000 from Tola. */
export function buildTransaction(overrides = {}) {
  return {
    id: 'transaction-1',
    kind: 'credit',
    source: 'spray',
    label: 'Tola',
    grossKobo: 5_000_00,
    feeKobo: 275_00,
    providerFeeKobo: 175_00,
    platformFeeKobo: 100_00,
    isFeeEstimated: false,
    isRefunded: false,
    netKobo: 4_725_00,
    createdAt: '2027-01-02T15:00:00Z',
    ...overrides,
  };
}

export function buildPayoutTransaction(payoutOverrides = {}) {
  return buildTransaction({
    id: 'transaction-2',
    kind: 'payout',
    source: undefined,
    label: bankAccount.bankName,
    netKobo: -2_000_00,
    payout: {
      id: 'payout-1',
      amountKobo: 2_000_00,
      status: 'paid',
      ...bankAccount,
      ...payoutOverrides,
    },
  });
}
