import {useCallback, useState} from 'react';
import {ApiError} from '../../../api/errors';
import {useImportGuests} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import type {PickedFile} from '../../../device/types';
import {retainActions, type ImportRow, type RowActions} from './review/rowActions';

export type Mapping = Pick<Schemas['ImportChoices'], 'sheets' | 'columns' | 'subEventColumns'>;

/** A file with the preview that the server's own guesses give. */
export interface ImportSource {
  file: PickedFile;
  preview: Schemas['GuestImport'];
}

export type ImportDraft = ReturnType<typeof useImportDraft>;

/**
 * Holds the host's choices for one file. A mapping or a correction needs a new preview from the
 * server. Ticks and decisions need none, so they also work offline.
 */
export function useImportDraft(eventId: string, {file, preview: firstPreview}: ImportSource) {
  const previewImport = useImportGuests(eventId, {dryRun: true});
  const importGuests = useImportGuests(eventId, {dryRun: false});
  const [preview, setPreview] = useState(firstPreview);
  const [choices, setChoices] = useState<Schemas['ImportChoices']>({});
  const [actions, setActions] = useState<RowActions>(new Map());

  async function loadPreview(changes: Schemas['ImportChoices']) {
    const nextChoices = {...choices, ...changes};
    const nextPreview = await previewImport.mutateAsync({file, choices: nextChoices});
    setChoices(nextChoices);
    setPreview(nextPreview);
    setActions(current => retainActions(current, preview.rows, nextPreview.rows));
    return nextPreview;
  }

  /** Rejects with the field's error while the row is still invalid. */
  async function correctRow(key: string, correction: Schemas['ImportCorrection']) {
    const {corrections} = choices;
    const {rows} = await loadPreview({
      corrections: {...corrections, [key]: {...corrections?.[key], ...correction}},
    });
    const row = rows.find(candidate => candidate.key === key);
    if (row?.invalidField) {
      const {message} = row;
      throw new ApiError({code: 'invalid_input', message, fields: {[row.invalidField]: message}});
    }
  }

  const chooseAction = useCallback((rows: ImportRow[], action: Schemas['ImportAction']) => {
    setActions(current => {
      const next = new Map(current);
      rows.forEach(row => next.set(row.key, action));
      return next;
    });
  }, []);

  async function saveGuests() {
    try {
      return await importGuests.mutateAsync({
        file,
        choices: {
          ...choices,
          actions: Object.fromEntries(actions),
          reviewToken: preview.reviewToken,
        },
      });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'list_changed') {
        await loadPreview({});
      }
      throw error;
    }
  }

  return {
    fileName: file.name,
    preview,
    choices,
    actions,
    hasEdits: actions.size > 0 || Object.keys(choices).length > 0,
    applyMapping: (mapping: Mapping) => loadPreview(mapping),
    correctRow,
    chooseAction,
    saveGuests,
  };
}
