export function buildGuestCounts(overrides = {}) {
  return {
    all: 0,
    accepted: 0,
    admittedPeople: 0,
    checkedIn: 0,
    declined: 0,
    expectedPeople: 0,
    inviteFailed: 0,
    invited: 0,
    noShow: 0,
    notSent: 0,
    pendingRequest: 0,
    ...overrides,
  };
}

export function buildDashboard(overrides = {}) {
  return {
    health: 'green',
    guests: buildGuestCounts(),
    ticketsSold: 0,
    ticketCapacity: 0,
    sprayedKobo: 0,
    sprayCount: 0,
    giftStyle: 'festive',
    giftedKobo: 0,
    fundCount: 0,
    registryItemCount: 0,
    vendorCount: 0,
    vendorArrivedCount: 0,
    staffCount: 0,
    checkerCount: 0,
    availableKobo: 0,
    hasBankAccount: false,
    awaitedReplyCount: 0,
    seating: {tableCount: 0, seatedCount: 0, unseatedCount: 0, overfullTableCount: 0},
    scheduledMessageCount: 0,
    sentMessageCount: 0,
    giftCount: 0,
    recordedGiftCount: 0,
    recordedKobo: 0,
    vendorOwedCount: 0,
    vendorOwedKobo: 0,
    pendingKobo: 0,
    owedRefundKobo: 0,
    questionCount: 0,
    ...overrides,
  };
}

export function buildCommandCenter(overrides = {}) {
  return {
    status: 'live',
    health: 'green',
    healthIssues: [],
    confirmedCount: 312,
    checkedInCount: 248,
    attendanceCount: 401,
    expectedAttendanceCount: 520,
    noShowCount: 64,
    vendorCount: 6,
    vendorArrivedCount: 5,
    expectedVendors: [],
    collectedKobo: 0,
    sprayedKobo: 0,
    sprayCount: 0,
    giftStyle: 'festive',
    activity: [],
    ...overrides,
  };
}

export function buildAnalytics(overrides = {}) {
  const emptySeries = {bucketMinutes: 0, buckets: []};
  return {
    guests: buildGuestCounts(),
    acceptances: emptySeries,
    checkIns: emptySeries,
    collectedKobo: 0,
    hasRefunds: false,
    revenue: [],
    giftStyle: 'festive',
    recorded: {cashKobo: 0, transferKobo: 0, chequeKobo: 0, itemCount: 0},
    pledges: {count: 0, openCount: 0, amountKobo: 0, paidKobo: 0, balanceKobo: 0},
    tiers: [],
    funds: [],
    vendors: [],
    ...overrides,
  };
}
