export function buildPaidGift(overrides = {}) {
  return {
    id: 'gift-1',
    eventId: 'event-1',
    kind: 'spray',
    method: 'checkout',
    status: 'succeeded',
    amountKobo: 50_000_00,
    feeKobo: 1_850_00,
    netKobo: 48_150_00,
    refundedKobo: 0,
    quantity: 1,
    anonymous: false,
    displayName: 'Aunty Ngọzị',
    hidden: false,
    isNameHidden: false,
    isHiddenByGiver: false,
    reference: 'D45UA5KFGG5JTWME525JPKVNB7',
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildRecordedGift(overrides = {}) {
  return buildPaidGift({
    kind: 'general',
    method: 'cash',
    status: 'recorded',
    amountKobo: 20_000_00,
    feeKobo: 0,
    netKobo: 0,
    displayName: 'Mrs Bello',
    recordedByName: 'Funke Adéyẹmí',
    ...overrides,
  });
}

export function buildGiftTotals(overrides = {}) {
  return {
    paidCount: 284,
    paidKobo: 3_419_500_00,
    recordedCount: 44,
    cashKobo: 860_000_00,
    transferKobo: 1_150_000_00,
    chequeKobo: 500_000_00,
    itemCount: 5,
    pledgeCount: 0,
    pledgedKobo: 0,
    ...overrides,
  };
}

export function buildGiftOptions(overrides = {}) {
  return {
    giftStyle: 'festive',
    funds: [{id: 'fund-1', title: 'Honeymoon', isFeatured: false, isArchived: false}],
    rounds: [{id: 'round-1', title: 'Mother of the bride'}],
    ...overrides,
  };
}
