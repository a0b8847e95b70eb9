import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/indicators/Notice';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {showErrorToast} from '../../../components/overlays/Toast';
import {EmptyState} from '../../../components/states/EmptyState';
import {useCheckInStore} from '../../../context/CheckInProvider';
import {useDevice, useUshers} from '../../../context/services';
import {deleteCachedQueries} from '../../../db/queryCache';
import type {StopReason, Usher} from '../../../db/ushers';
import {getFirstName} from '../../../utils/text';

export function StoppedScreen({usher, reason}: {usher: Usher; reason: StopReason}) {
  const {t} = useTranslation();
  const device = useDevice();
  const replaceUsher = useUshers(state => state.replaceUsher);
  const {checkIns, sync} = useCheckInStore(usher.eventId);
  const queuedCount = useStore(checkIns.store, state => state.queuedCount);
  const isUploadRefused = useStore(sync.store, () => sync.isUploadRefused) || reason === 'expired';

  // ServerSync deletes the list after a refusal, but not for an expired token.
  useEffect(() => {
    checkIns.deleteGuestData().catch(showErrorToast);
    deleteCachedQueries(device, usher.user.id).catch(showErrorToast);
  }, [checkIns, device, usher.user.id]);

  const footer = (
    <>
      {queuedCount > 0 && (
        <Notice
          tone={isUploadRefused ? 'error' : 'warning'}
          icon={CloudUpload}
          title={t('ushers.queue.title', {count: queuedCount})}
          message={t(isUploadRefused ? 'ushers.queue.refused' : 'ushers.queue.waiting')}
        />
      )}
      <Button
        label={t('common.done')}
        onPress={() => replaceUsher(undefined).catch(showErrorToast)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        <EmptyState
          illustration="guests"
          title={t(`ushers.stopped.titles.${reason}`)}
          message={t('ushers.stopped.message', {
            name: getFirstName(usher.user.displayName),
            title: usher.eventTitle,
          })}
        />
      </ScrollContent>
    </Screen>
  );
}
