import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Shuffle from 'lucide-react-native/icons/shuffle';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useIsOnline} from '../../../api/connectivity';
import type {Schemas} from '../../../api/types';
import {Cover} from '../../../components/covers/Cover';
import {CoverChip} from '../../../components/covers/CoverChip';
import {Flyer, hasFlyer, type CoverPhoto} from '../../../components/covers/Flyer';
import {useImageUpload} from '../../../components/forms/useImageUpload';
import {FieldError} from '../../../components/inputs/FieldError';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {showErrorToast} from '../../../components/overlays/Toast';
import {Touchable} from '../../../components/buttons/Touchable';
import {colors} from '../../../constants/colors';
import {minTouchSize, spacing} from '../../../constants/layout';
import {coverPatterns} from '../../../constants/themes';
import {inputTextStyle, typography} from '../../../constants/typography';
import type {EventValues} from '../../../navigation/types';

const noPhoto = {id: '', url: '', width: 0, height: 0};
const flyerHeight = 200;

export function CoverEditor() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {control, setValue} = useFormContext<EventValues>();
  const {chooseImage, isUploading} = useImageUpload(control, setPhoto);
  const title = useController({control, name: 'title'});
  const [themeColor, coverPattern, coverUrl, coverWidth, coverHeight] = useWatch({
    control,
    name: ['themeColor', 'coverPattern', 'coverUrl', 'coverWidth', 'coverHeight'],
  });
  const photo: CoverPhoto = {coverUrl, coverWidth, coverHeight};
  const photoLabel = t(coverUrl ? 'events.form.changePhoto' : 'events.form.addPhoto');

  function setPhoto({id, url, width, height}: Schemas['UploadedImage']) {
    setValue('coverImageId', id, {shouldDirty: true});
    setValue('coverUrl', url, {shouldDirty: true});
    setValue('coverWidth', width, {shouldDirty: true});
    setValue('coverHeight', height, {shouldDirty: true});
  }

  function showNextPattern() {
    const nextPattern = coverPatterns[coverPatterns.indexOf(coverPattern) + 1] ?? coverPatterns[0];
    setValue('coverPattern', nextPattern, {shouldDirty: true});
  }

  const buttons = (
    <>
      <Touchable
        onPress={coverUrl ? () => setPhoto(noPhoto) : showNextPattern}
        style={styles.chipButton}>
        <CoverChip
          themeColor={themeColor}
          icon={Shuffle}
          label={t(coverUrl ? 'events.form.removePhoto' : 'events.form.pattern')}
        />
      </Touchable>
      <Touchable
        disabled={!isOnline || isUploading}
        onPress={() => chooseImage().catch(showErrorToast)}
        style={styles.chipButton}>
        <CoverChip
          themeColor={themeColor}
          icon={ImagePlus}
          label={isUploading ? t('events.form.uploading') : photoLabel}
        />
      </Touchable>
    </>
  );
  return (
    <>
      <Cover
        branding={{themeColor, coverPattern, coverUrl}}
        isPlain={hasFlyer(photo)}
        minHeight={184}
        tileSize={176}
        top={buttons}>
        {hasFlyer(photo) && (
          <View style={styles.flyer}>
            <Flyer event={photo} maxHeight={flyerHeight} />
          </View>
        )}
        <Text variant="caption" color="textOnDarkSecondary">
          {t('events.form.title')}
        </Text>
        <View style={styles.titleRow}>
          <TextInput
            ref={title.field.ref}
            aria-label={t('events.form.title')}
            placeholder={t('events.form.titlePlaceholder')}
            placeholderTextColor={colors.placeholderOnDark}
            cursorColor={colors.accent}
            autoCapitalize="words"
            value={title.field.value}
            onChangeText={title.field.onChange}
            style={styles.titleInput}
          />
          <Icon icon={Pencil} color="textOnDark" size={18} />
        </View>
      </Cover>
      <FieldError message={title.fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  chipButton: {minHeight: minTouchSize},
  flyer: {marginTop: -spacing.xxxl, marginBottom: spacing.sm},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  titleInput: {
    ...inputTextStyle,
    ...typography.displayMedium,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: minTouchSize,
    padding: 0,
    color: colors.textOnDark,
  },
});
