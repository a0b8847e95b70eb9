import type {PickedFile} from '../device/types';
import {useApiMutation} from './hooks';

export function createUploadForm(file: PickedFile): FormData {
  const form = new FormData();
  form.append('file', file.formValue as Blob);
  return form;
}

export function useUploadImage() {
  return useApiMutation((api, file: PickedFile) =>
    api.sendRequest('post', '/images', {body: createUploadForm(file)}),
  );
}
