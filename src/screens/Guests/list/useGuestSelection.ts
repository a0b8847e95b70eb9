import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

export interface GuestSelection {
  isActive: boolean;
  guestIds: ReadonlySet<string>;
  selectGuests(guestIds: string[]): void;
  toggleGuest(guestId: string): void;
  endSelection(): void;
}

/** Holds a multi-selection. It outlasts searches and filters, so a host can gather one table's guests. */
export function useGuestSelection(): GuestSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isActive = selectedIds !== undefined;
  const endSelection = () => setSelectedIds(undefined);
  usePreventRemove(isActive, endSelection);

  function selectGuests(guestIds: string[]) {
    setSelectedIds(current => new Set([...(current ?? []), ...guestIds]));
  }

  function toggleGuest(guestId: string) {
    setSelectedIds(current => {
      const next = new Set(current);
      return next.delete(guestId) ? next : next.add(guestId);
    });
  }

  return {isActive, guestIds: selectedIds ?? new Set(), selectGuests, toggleGuest, endSelection};
}
