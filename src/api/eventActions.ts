import type {Schemas} from './types';

/** An event that the phone cached in format 1 has neither field. */
type EventRules = Partial<Pick<Schemas['Event'], 'allowedActions' | 'restriction'>>;

/** The actions that need no network, and so cannot wait for the event to be read again. */
const offlineActions: Schemas['EventAction'][] = ['scan'];

/** Whether the event's status and the time permit `action`. The role's permissions are separate. */
export function isActionAllowed(event: EventRules, action: Schemas['EventAction']): boolean {
  return (event.allowedActions ?? offlineActions).includes(action);
}

/** Returns why the event refuses `action`, or undefined when it does not. */
export function findRestriction(
  event: EventRules,
  action: Schemas['EventAction'],
): Schemas['Restriction'] | undefined {
  return isActionAllowed(event, action) ? undefined : event.restriction;
}
