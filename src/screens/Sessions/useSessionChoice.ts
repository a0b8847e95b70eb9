import {useState} from 'react';
import {useSubEventSummaries} from '../../api/subEvents';
import {findCurrentSubEvent} from '../../utils/subEvents';

/**
 * Holds the sub-event of a report. `chosenId` is undefined while the report follows the current one, which
 * it also does after that one is chosen, so that it opens offline, and after the chosen one is removed.
 */
export function useSessionChoice(eventId: string) {
  const subEvents = useSubEventSummaries(eventId);
  const [storedId, setStoredId] = useState<string>();

  function chooseSubEvent(subEventId: string) {
    const isCurrent = subEventId === findCurrentSubEvent(subEvents, Date.now())?.id;
    setStoredId(isCurrent ? undefined : subEventId);
  }

  return {subEvents, chosenId: subEvents.find(({id}) => id === storedId)?.id, chooseSubEvent};
}
