import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import type {Schemas} from '../../api/types';
import {useDevice, useErrorReporter, useSession} from '../../context/services';
import {openPendingCode} from '../../db/pendingCode';
import {codeLifetimeSeconds} from './CodeTimer';

/** Stores the open code screen, because a phone may stop the app while its user reads the code. */
export function usePendingCode(contact: Schemas['Contact']) {
  const navigation = useNavigation();
  const record = usePendingCodeRecord();
  const reportError = useErrorReporter();
  const [sentAt, setSentAt] = useState(Date.now);

  useEffect(() => {
    // Leaving the screen removes the record, so one exists only when the screen was restored.
    record
      .read()
      .then(stored =>
        stored ? setSentAt(stored.sentAt) : record.write({contact, sentAt: Date.now()}),
      )
      .catch(reportError);
    return navigation.addListener('beforeRemove', () => record.remove().catch(reportError));
  }, [contact, navigation, record, reportError]);

  function recordResend() {
    setSentAt(Date.now());
    record.write({contact, sentAt: Date.now()}).catch(reportError);
  }

  return {sentAt, recordResend, removePendingCode: record.remove};
}

/** Opens `screenName` if the app stopped while it waited for a code that is still valid. */
export function useCodeScreenRestoration(screenName: 'SignInCode' | 'ContactCode'): void {
  const navigation = useNavigation();
  const record = usePendingCodeRecord();
  const reportError = useErrorReporter();

  useEffect(() => {
    async function restoreScreen() {
      const stored = await record.read();
      if (stored && Date.now() - stored.sentAt < codeLifetimeSeconds * 1000) {
        navigation.navigate(screenName, {contact: stored.contact});
      } else if (stored) {
        await record.remove();
      }
    }
    restoreScreen().catch(reportError);
  }, [navigation, record, reportError, screenName]);
}

function usePendingCodeRecord() {
  const {storage} = useDevice();
  const userId = useSession(state => state.session?.user.id);
  return useMemo(() => openPendingCode(storage, userId), [storage, userId]);
}
