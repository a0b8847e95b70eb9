import type {Control, FieldValues} from 'react-hook-form';
import type {Schemas} from '../../api/types';
import {useUploadImage} from '../../api/uploads';
import {useDevice} from '../../context/services';

const uploadsByControl = new WeakMap<object, Set<Promise<void>>>();

/** Resolves once the form's running uploads have set their fields. Rejects when one of them fails. */
export async function waitForUploads<Values extends FieldValues>(control: Control<Values>) {
  await Promise.all([...(uploadsByControl.get(control) ?? [])]);
}

/** Picks and uploads an image for a form, whose submission then waits until `onUploaded` has run. */
export function useImageUpload<Values extends FieldValues>(
  control: Control<Values>,
  onUploaded: (image: Schemas['UploadedImage']) => void,
) {
  const {pickers} = useDevice();
  const uploadImage = useUploadImage();

  async function chooseImage() {
    const file = await pickers.pickImage();
    if (!file) {
      return;
    }
    const upload = uploadImage.mutateAsync(file).then(onUploaded);
    const uploads = uploadsByControl.get(control) ?? new Set();
    uploadsByControl.set(control, uploads.add(upload));
    await upload.finally(() => uploads.delete(upload));
  }

  return {chooseImage, isUploading: uploadImage.isPending};
}
