import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAcceptHandover, useCancelHandover, useReceivedOffer} from '../../api/handover';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {useErrorReporter} from '../../context/services';
import type {ScreenProps} from '../../navigation/types';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {useFreshCode} from '../Auth/useFreshCode';
import {OfferOutcome} from './OfferOutcome';
import {OfferTerms} from './OfferTerms';

export function ReceivedOfferScreen({route}: ScreenProps<'ReceivedOffer'>) {
  const query = useReceivedOffer(route.params.offerId);
  return (
    <QueryScreen query={query}>
      {state => <ReceivedOffer state={state} staleBanner={<StaleDataBanner query={query} />} />}
    </QueryScreen>
  );
}

interface ReceivedOfferProps {
  state: Schemas['ReceivedOfferState'];
  staleBanner: ReactNode;
}

function ReceivedOffer({state, staleBanner}: ReceivedOfferProps) {
  const {eventId, terms} = state;
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const acceptHandover = useAcceptHandover(eventId);
  const declineHandover = useCancelHandover(eventId);
  const {sendWithFreshCode, freshCodeSheet} = useFreshCode();
  const reportError = useErrorReporter();
  const [isDeclining, setIsDeclining] = useState(false);
  const status = acceptHandover.isSuccess ? 'accepted' : state.status;

  const buttons = (
    <ButtonRow>
      <Button
        label={t('handover.offer.decline')}
        variant="outline"
        requiresNetwork
        isDisabled={acceptHandover.isPending}
        onPress={() => setIsDeclining(true)}
      />
      <Button
        label={t('handover.offer.accept')}
        icon={isCompact ? undefined : Check}
        requiresNetwork
        isDisabled={terms?.refusal !== undefined}
        isLoading={acceptHandover.isPending}
        onPress={() => sendWithFreshCode(() => acceptHandover.mutateAsync()).catch(reportError)}
      />
    </ButtonRow>
  );

  return (
    <>
      {status === 'open' ? (
        terms && <OfferTerms terms={terms} staleBanner={staleBanner} footer={buttons} />
      ) : (
        <OfferOutcome eventId={eventId} status={status} />
      )}
      {isDeclining && (
        <ConfirmDialog
          title={t('handover.offer.declineTitle')}
          message={t('handover.offer.declineMessage')}
          confirmLabel={t('handover.offer.confirmDecline')}
          isDestructive
          sendWrite={declineHandover.mutateAsync}
          onClose={() => setIsDeclining(false)}
        />
      )}
      {freshCodeSheet}
    </>
  );
}
