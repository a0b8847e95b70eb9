import {useState} from 'react';
import {ApiError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {showErrorToast} from '../overlays/Toast';
import {useWhatsApp} from './useWhatsApp';

type Status = Schemas['QueueEntryStatus'];

/** Send, Skip and Undo. The server records a send before WhatsApp opens, so only one co-host gets each entry. */
export function useQueueActions<Entry extends {id: string}>(
  saveStatus: (entry: Entry, status: Status) => Promise<{url: string}>,
) {
  const whatsApp = useWhatsApp();
  const [activeChange, setActiveChange] = useState<{entryId: string; status: Status}>();
  // The server may count this entry as sent, though WhatsApp has not opened for it.
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<Entry>();

  async function storeStatus(entry: Entry, status: Status): Promise<{url: string}> {
    const clearEntry = () =>
      setUnconfirmedEntry(current => (current?.id === entry.id ? undefined : current));
    try {
      const saved = await saveStatus(entry, status);
      clearEntry();
      return saved;
    } catch (error) {
      if (error instanceof ApiError && error.isClientError) {
        clearEntry();
      } else if (status === 'sent') {
        setUnconfirmedEntry(entry);
      }
      throw error;
    }
  }

  async function sendMessage(entry: Entry): Promise<void> {
    await whatsApp.checkInstalled();
    const {url} = await storeStatus(entry, 'sent');
    try {
      await whatsApp.openChat(url);
    } catch (error) {
      await storeStatus(entry, 'pending');
      throw error;
    }
  }

  async function changeStatus(entry: Entry, status: Status): Promise<void> {
    setActiveChange({entryId: entry.id, status});
    try {
      await (status === 'sent' ? sendMessage(entry) : storeStatus(entry, status));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setActiveChange(undefined);
    }
  }

  return {changeStatus, activeChange, unconfirmedEntry};
}
