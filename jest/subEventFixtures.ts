function buildSubEvent(id, overrides) {
  return {
    id,
    checkpointId: id,
    hasTables: false,
    isForEveryone: true,
    groupNames: [],
    tierIds: [],
    invitedCount: 90,
    addedCount: 0,
    excludedCount: 0,
    expectedPeople: 180,
    ...overrides,
  };
}

export const engagement = buildSubEvent('engagement', {
  title: 'Engagement',
  venue: 'Ayọ̀ Hall, Ikeja',
  startAt: '2037-02-13T10:00:00Z',
  endAt: '2037-02-13T14:00:00Z',
  isForEveryone: false,
  groupNames: ['Family', 'Choir'],
});

export const reception = buildSubEvent('reception', {
  title: 'Reception',
  venue: 'Ìtura Gardens, Lekki',
  startAt: '2037-02-14T13:00:00Z',
  endAt: '2037-02-15T01:00:00Z',
  hasTables: true,
});
