import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCancelHandover, useHandover} from '../../api/handover';
import {Button} from '../../components/buttons/Button';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../components/overlays/Toast';
import {EmptyState} from '../../components/states/EmptyState';
import {getVisibleData, QueryPlaceholder} from '../../components/states/QueryState';
import {ListSkeleton, Skeleton} from '../../components/states/Skeleton';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import type {ScreenProps} from '../../navigation/types';
import {HandoverFrame} from './HandoverFrame';
import {OfferForm} from './OfferForm';
import {PendingOffer} from './PendingOffer';
import {RefusalNotice} from './RefusalNotice';

const skeleton = (
  <>
    <Skeleton height={136} />
    <ListSkeleton />
  </>
);

export function HandoverScreen({route, navigation}: ScreenProps<'Handover'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const query = useHandover(eventId);
  const cancelHandover = useCancelHandover(eventId);
  const [isCancelling, setIsCancelling] = useState(false);

  function renderContent() {
    // Only the host can open this screen, so a 403 means that the offer was accepted.
    if (query.error?.status === 403) {
      return (
        <HandoverFrame
          eventId={eventId}
          footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
          <EmptyState
            illustration="event"
            title={t('handover.done.title')}
            message={t('handover.done.message')}
          />
        </HandoverFrame>
      );
    }
    const handover = getVisibleData(query);
    if (!handover) {
      return (
        <HandoverFrame eventId={eventId}>
          <QueryPlaceholder query={query} skeleton={skeleton} />
        </HandoverFrame>
      );
    }
    const notices = (
      <>
        <StaleDataBanner query={query} />
        <RefusalNotice title={t('handover.refused')} refusal={handover.refusal} />
      </>
    );
    return handover.offer?.status === 'open' ? (
      <PendingOffer
        eventId={eventId}
        handover={handover}
        offer={handover.offer}
        notices={notices}
        onCancel={() => setIsCancelling(true)}
      />
    ) : (
      <OfferForm eventId={eventId} handover={handover} notices={notices} />
    );
  }

  return (
    <>
      {renderContent()}
      {isCancelling && (
        <ConfirmDialog
          title={t('handover.pending.cancelTitle')}
          message={t('handover.pending.cancelMessage')}
          confirmLabel={t('handover.pending.confirm')}
          cancelLabel={t('handover.pending.keep')}
          isDestructive
          sendWrite={cancelHandover.mutateAsync}
          onConfirmed={() => showSuccessToast(t('handover.pending.cancelled'))}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
