import {useEffect, useState} from 'react';
import type {Schemas} from '../../../api/types';
import {useApiClient} from '../../../context/services';
import {createThrowSender} from './createThrowSender';

/** Counts throws on the phone and reports them in the background, so the network delays no swipe. */
export function useThrownNotes(paymentId: string, stack: Schemas['NoteStack']) {
  const api = useApiClient();
  const [localCount, setLocalCount] = useState(0);
  const [reportCount] = useState(() =>
    createThrowSender(thrownCount =>
      api.sendRequest('put', '/payments/{id}/notes', {path: {id: paymentId}, body: {thrownCount}}),
    ),
  );
  useEffect(() => reportCount(localCount), [reportCount, localCount]);

  return {
    remainingCount: stack.noteCount - Math.max(localCount, stack.thrownCount),
    throwNotes: (count: number) =>
      setLocalCount(previous =>
        Math.min(Math.max(previous, stack.thrownCount) + count, stack.noteCount),
      ),
  };
}
