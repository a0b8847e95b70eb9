import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../../api/errors';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {EventHeader} from '../../../components/layout/EventHeader';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Icon} from '../../../components/graphics/Icon';
import {ErrorNotice} from '../../../components/indicators/Notice';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {useDevice} from '../../../context/services';
import type {PickedFile} from '../../../device/types';

type Source = 'file' | 'text';

interface SourceStepProps {
  eventId: string;
  control: Control<{pastedText: string}>;
  onPreview: (file: PickedFile) => Promise<void>;
}

export function SourceStep({eventId, control, onPreview}: SourceStepProps) {
  const {t} = useTranslation();
  const {pickers} = useDevice();
  const pastedText = useWatch({control, name: 'pastedText'});
  const [pendingSource, setPendingSource] = useState<Source>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function loadPreview(source: Source) {
    setPendingSource(source);
    setErrorMessage(undefined);
    try {
      const pastedFile = {name: t('guests.import.pastedName'), formValue: pastedText};
      const file = source === 'file' ? await pickers.pickDocument() : pastedFile;
      if (file) {
        await onPreview(file);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setPendingSource(undefined);
    }
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={t('guests.import.preview')}
        requiresNetwork
        isDisabled={pastedText.trim() === ''}
        isLoading={pendingSource === 'text'}
        onPress={() => loadPreview('text')}
      />
    </>
  );
  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('guests.import.title')} backIcon="close" />}
      footer={footer}>
      <ScrollContent style={styles.content}>
        <Card variant="brand" style={styles.fileCard}>
          <Icon icon={FileSpreadsheet} color="textBrand" size={32} />
          <Text role="heading" variant="displaySmall" align="center">
            {t('guests.import.fileTitle')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('guests.import.fileMessage')}
          </Text>
          <Button
            label={t('guests.import.chooseFile')}
            icon={FileUp}
            requiresNetwork
            isLoading={pendingSource === 'file'}
            onPress={() => loadPreview('file')}
            style={styles.fileButton}
          />
        </Card>
        <FormTextField
          control={control}
          name="pastedText"
          label={t('guests.import.paste')}
          placeholder={t('guests.import.pastePlaceholder')}
          hint={t('guests.import.pasteHint')}
          autoCorrect={false}
          multiline
          numberOfLines={7}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl},
  fileCard: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl},
  fileButton: {alignSelf: 'stretch', marginTop: spacing.sm},
});
