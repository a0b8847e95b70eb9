import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import * as v from 'valibot';
import {useErrorReporter} from '../context/services';
import {passSchema, type Pass} from '../db/passes';
import {isActionAllowed} from './eventActions';
import {hasPass, sortPasses, usePassStorage, useSavedPasses} from './passes';
import type {Schemas} from './types';

/**
 * Returns a function that saves the passes of a response, without another request. It deletes the
 * saved copy of one that no longer admits, and reports a storage failure in place of rejecting.
 */
export function useSavePasses(): (invitations: Pass[]) => Promise<void> {
  const queryClient = useQueryClient();
  const reportError = useErrorReporter();
  const storage = usePassStorage();

  async function savePasses(invitations: Pass[]) {
    const addedPasses = v.parse(v.array(passSchema), invitations.filter(hasPass));
    const isUnchanged = (pass: Pass) => invitations.every(({token}) => token !== pass.token);
    const applyChanges = (passes: Pass[]) =>
      sortPasses([...passes.filter(isUnchanged), ...addedPasses]);

    // A list that was requested earlier must not replace the record.
    await queryClient.cancelQueries({queryKey: ['passes']});
    await storage.updateTokens(tokens => [
      ...new Set([...tokens, ...addedPasses.map(pass => pass.token)]),
    ]);
    const savedPasses = (await storage.readPasses())?.passes ?? [];
    await storage.writePasses({passes: applyChanges(savedPasses), updatedAt: Date.now()});
    queryClient.setQueryData<Pass[]>(['passes'], passes => passes && applyChanges(passes));
  }

  return async invitations => {
    await savePasses(invitations).catch(reportError);
    queryClient.invalidateQueries({queryKey: ['passes']});
  };
}

/** Saves those of the displayed `passes` that the phone lacks. Returns whether it has them all. */
export function useKeepPasses(passes: Pass[]): boolean {
  const saved = useSavedPasses();
  const savePasses = useSavePasses();
  // Each pass is saved once, because the next fetch deletes one that the server has revoked.
  const attemptedTokens = useRef(new Set<string>()).current;
  const missingPasses = passes.filter(
    ({token}) => !saved.data?.passes.some(pass => pass.token === token),
  );

  useEffect(() => {
    const newPasses = missingPasses.filter(({token}) => !attemptedTokens.has(token));
    if (!saved.isPending && newPasses.length > 0) {
      newPasses.forEach(({token}) => attemptedTokens.add(token));
      savePasses(newPasses);
    }
  });
  return missingPasses.length === 0;
}

type PassHolder = Pass['guest'] & Pick<Schemas['Guest'], 'id' | 'inviteUrl'>;

export function buildPass(event: Pass['event'], guest: PassHolder): Pass {
  const token = guest.inviteUrl.slice(guest.inviteUrl.lastIndexOf('/') + 1);
  return {id: guest.id, token, state: 'going', event, guest};
}

export function listOrderPasses({event, passes, tierName}: Schemas['TicketOrder']): Pass[] {
  if (!isActionAllowed(event, 'scan')) {
    return [];
  }
  return passes.flatMap(({guestId: id, holderName: name, inviteUrl, passCode}) => {
    const guest = {id, name, passCode, partySize: 1, tableLabel: '', ticketTierName: tierName};
    return passCode && inviteUrl ? buildPass(event, {...guest, inviteUrl}) : [];
  });
}
