import type {Schemas} from './types';

type EventRules = Pick<Schemas['Event'], 'allowedActions' | 'restriction'>;

/** Whether the event's status and the time permit `action`. The role's permissions are separate. */
export function isActionAllowed(event: EventRules, action: Schemas['EventAction']): boolean {
  return event.allowedActions.includes(action);
}

/** Returns why the event refuses `action`, or undefined when it does not. */
export function findRestriction(
  event: EventRules,
  action: Schemas['EventAction'],
): Schemas['Restriction'] | undefined {
  return isActionAllowed(event, action) ? undefined : event.restriction;
}
