import {createHostedEvent} from './api';

const hourMs = 3_600_000;

/** Returns an event with a "Reception" for everyone, and the day before it an "Engagement" for two groups. */
export async function createEventWithSessions(overrides = {}) {
  const {host, event} = await createHostedEvent();
  const startMs = Date.parse(event.startAt) - 24 * hourMs;
  const engagement = await host.post(`/events/${event.id}/sub-events`, {
    title: 'Engagement',
    venue: 'Ayọ̀ Hall, Ikeja',
    startAt: new Date(startMs),
    endAt: new Date(startMs + 4 * hourMs),
    groupNames: ['Bride’s family', 'Groom’s family'],
    originalTitle: 'Reception',
    ...overrides,
  });
  return {host, event, engagement};
}
