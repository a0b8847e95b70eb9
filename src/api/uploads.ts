import type {PickedFile} from '../device/types';
import {i18n} from '../locales/i18n';
import {ApiError} from './errors';
import {useApiMutation} from './hooks';

/** The server's limit. Checking it here saves the user an upload that would be refused. */
const maxFileBytes = 10 * 1024 * 1024;

export function createUploadForm(file: PickedFile): FormData {
  if ((file.byteCount ?? 0) > maxFileBytes) {
    throw new ApiError({code: 'too_large', message: i18n.t('common.errors.fileTooLarge')}, 413);
  }
  const form = new FormData();
  form.append('file', file.formValue as Blob);
  return form;
}

export function useUploadImage() {
  return useApiMutation((api, file: PickedFile) =>
    api.sendRequest('post', '/images', {body: createUploadForm(file)}),
  );
}
