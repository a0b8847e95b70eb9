import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCancelEvent, useCancellationPreview} from '../../api/cancellation';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {EventHeader} from '../../components/layout/EventHeader';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {QueryState} from '../../components/states/QueryState';
import {showSuccessToast} from '../../components/overlays/Toast';
import type {ScreenProps} from '../../navigation/types';
import {CancellationConsequences} from './CancellationConsequences';

export function CancelEventScreen({route, navigation}: ScreenProps<'CancelEvent'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const previewQuery = useCancellationPreview(eventId);
  const cancelEvent = useCancelEvent(eventId);
  const [isConfirming, setIsConfirming] = useState(false);

  function finishCancellation() {
    showSuccessToast(t('wallet.cancellation.cancelled'));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <EventHeader eventId={eventId} title={t('wallet.cancellation.title')} backIcon="close" />
      }
      footer={
        <ButtonRow>
          <Button
            label={t('wallet.cancellation.keep')}
            variant="outline"
            onPress={navigation.goBack}
          />
          <Button
            label={t('wallet.cancellation.title')}
            variant="danger"
            requiresNetwork
            isDisabled={!previewQuery.isSuccess}
            onPress={() => setIsConfirming(true)}
          />
        </ButtonRow>
      }>
      <ScrollContent>
        <QueryState query={previewQuery}>
          {preview => <CancellationConsequences preview={preview} />}
        </QueryState>
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          title={t('wallet.cancellation.confirmTitle')}
          message={t('wallet.cancellation.confirmMessage')}
          confirmLabel={t('wallet.cancellation.confirm')}
          cancelLabel={t('wallet.cancellation.keep')}
          isDestructive
          sendWrite={cancelEvent.mutateAsync}
          onConfirmed={finishCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
