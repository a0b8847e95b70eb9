import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {useRetryMessages} from '../../api/deliveries';
import {ApiError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import type {ButtonProps} from '../../components/buttons/Button';
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';
import {toPluralValues} from '../Guests/guestLabels';

/** Returns the props of a button that sends a batch's failed and unreachable messages again. */
export function useRetryButton(eventId: string, batchId: string): Omit<ButtonProps, 'label'> {
  const {t} = useTranslation();
  const retry = useRetryMessages(eventId, batchId);

  function reportResult({queuedCount, unreachableCount}: Schemas['MessageCounts']) {
    if (queuedCount === 0) {
      const message = t(
        unreachableCount > 0 ? 'deliveries.stillUnreachable' : 'deliveries.outOfDate',
      );
      throw new ApiError({code: 'no_recipients', message});
    }
    showSuccessToast(t('deliveries.retrying', toPluralValues(queuedCount)));
  }

  return {
    icon: RotateCw,
    requiresNetwork: true,
    isLoading: retry.isPending,
    onPress: () => retry.mutateAsync().then(reportResult).catch(showErrorToast),
  };
}
