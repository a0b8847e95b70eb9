import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../../api/errors';
import {Button} from '../../../components/buttons/Button';
import {useImageUpload} from '../../../components/forms/useImageUpload';
import {FieldError} from '../../../components/inputs/FieldError';
import {TextButton} from '../../../components/buttons/TextButton';
import {spacing} from '../../../constants/layout';
import {ItemImage} from '../ItemImage';

/** Uploads a picked photo at once, and keeps its id in the form's `imageId`. */
export function ItemPhotoField({initialUrl}: {initialUrl?: string}) {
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
        <ItemImage url={url} />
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
