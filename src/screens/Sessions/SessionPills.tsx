import type {SubEventSummary} from '../../api/subEvents';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PillScroller} from '../../components/inputs/PillScroller';

interface SessionPillsProps {
  subEvents: SubEventSummary[];
  selectedId: string | undefined;
  onSelect: (subEventId: string) => void;
}

/** A single choice among `subEvents`. It renders nothing for an event with one, whose list is empty. */
export function SessionPills({subEvents, selectedId, onSelect}: SessionPillsProps) {
  if (subEvents.length === 0) {
    return null;
  }
  return (
    <PillScroller>
      {subEvents.map(({id, title}) => (
        <FilterPill
          key={id}
          label={title}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </PillScroller>
  );
}
