import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState, type ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import {Button} from '../buttons/Button';
import {useImageUpload} from './useImageUpload';
import {FieldError} from '../inputs/FieldError';
import {TextButton} from '../buttons/TextButton';
import {spacing} from '../../constants/layout';

interface FormPhotoFieldProps {
  initialUrl?: string;
  /** `url` is undefined while there is no photo. */
  renderPhoto: (url: string | undefined) => ReactNode;
}

/** Uploads a picked photo at once, and keeps its id in the form's `imageId`. */
export function FormPhotoField({initialUrl, renderPhoto}: FormPhotoFieldProps) {
  const {t} = useTranslation();
  const [url, setUrl] = useState(initialUrl);
  const {control, setError} = useFormContext<{imageId: string}>();
  const {field, fieldState} = useController({control, name: 'imageId'});
  const {chooseImage, isUploading} = useImageUpload(control, image => {
    setUrl(image.url);
    field.onChange(image.id);
  });

  function choosePhoto() {
    chooseImage().catch(error => setError('imageId', {message: getErrorMessage(error)}));
  }

  function removePhoto() {
    setUrl(undefined);
    field.onChange('');
  }

  return (
    <>
      <View style={styles.row}>
        {renderPhoto(url)}
        <View style={styles.buttons}>
          <Button
            label={t(url ? 'registry.item.changePhoto' : 'registry.item.addPhoto')}
            icon={ImagePlus}
            variant="tonal"
            size="small"
            requiresNetwork
            isLoading={isUploading}
            onPress={choosePhoto}
          />
          {url ? (
            <TextButton
              label={t('registry.item.removePhoto')}
              color="error"
              onPress={removePhoto}
            />
          ) : null}
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  buttons: {flexShrink: 1},
});
