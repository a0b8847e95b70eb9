import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {ErrorNotice} from '../indicators/Notice';
import {Text} from '../text/Text';
import {ModalLayer} from './ModalLayer';
import {useOverlay} from './useOverlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The write to confirm. The dialog waits for it, and stays open with the error when it fails. */
  sendWrite?: () => Promise<unknown>;
  /** Runs after a confirmed dialog has closed. */
  onConfirmed?: () => void;
  /** Runs after a cancelled or dismissed dialog has closed. */
  onCancelled?: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  sendWrite,
  onConfirmed,
  onCancelled,
  onClose,
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmAction() {
    setIsPending(true);
    try {
      await sendWrite?.();
      overlay.close(onConfirmed);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  function dismissDialog() {
    if (!isPending) {
      overlay.close(onCancelled);
    }
  }

  return (
    <ModalLayer overlay={overlay} position="center" onDismiss={dismissDialog}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        <Text role="heading" variant="displaySmall">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <ErrorNotice message={errorMessage} />
        <ButtonRow>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={dismissDialog}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            requiresNetwork={sendWrite !== undefined}
            isLoading={isPending}
            onPress={confirmAction}
          />
        </ButtonRow>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radii.cover,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.sm, padding: spacing.xl},
  message: {marginBottom: spacing.sm},
});
