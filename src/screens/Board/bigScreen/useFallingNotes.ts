import {useCallback, useRef, useState} from 'react';
import type {Schemas} from '../../../api/types';

const maxNoteCount = 16;
const staggerMs = 90;
const noteValuesKobo = [200_00, 500_00, 1000_00, 5000_00];

export interface FallingNote {
  id: number;
  amountKobo: number;
  delayMs: number;
}

/** Notes beyond maxNoteCount are dropped, so the screen never falls behind. */
export function useFallingNotes() {
  const [notes, setNotes] = useState<FallingNote[]>([]);
  const lastId = useRef(0);

  const addNotes = useCallback(({count, noteKobo}: Schemas['BoardNotes']) => {
    const addedNotes = Array.from({length: Math.min(count, maxNoteCount)}, (_, index) => {
      const id = ++lastId.current;
      const amountKobo = noteKobo ?? noteValuesKobo[id % noteValuesKobo.length] ?? 0;
      return {id, amountKobo, delayMs: index * staggerMs};
    });
    setNotes(current => [...current, ...addedNotes].slice(0, maxNoteCount));
  }, []);

  const removeNote = useCallback(
    (id: number) => setNotes(current => current.filter(note => note.id !== id)),
    [],
  );
  return {notes, addNotes, removeNote};
}
