import BellRing from 'lucide-react-native/icons/bell-ring';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRemindOpenPledges, useSharePledgeList} from '../../api/pledges';
import type {Schemas} from '../../api/types';
import {EventHeader} from '../../components/layout/EventHeader';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../components/overlays/Toast';

/** The list's header, with the actions on all pledges. */
export function PledgesHeader({
  eventId,
  totals,
}: {
  eventId: string;
  totals?: Schemas['PledgeTotals'];
}) {
  const {t} = useTranslation();
  const [overlayName, setOverlayName] = useState<'actions' | 'remind'>();
  const remindOpenPledges = useRemindOpenPledges(eventId);
  const sharePledgeList = useSharePledgeList(eventId);
  const closeOverlay = () => setOverlayName(undefined);
  const moreAction = {
    icon: Ellipsis,
    label: t('pledges.listActions'),
    isLoading: sharePledgeList.isPending,
    onPress: () => setOverlayName('actions'),
  };

  return (
    <>
      <EventHeader
        eventId={eventId}
        title={t('pledges.title')}
        actions={totals?.count ? [moreAction] : []}
      />
      {overlayName === 'actions' && (
        <ActionSheet
          title={t('pledges.listActions')}
          actions={[
            Boolean(totals?.openCount) && {
              label: t('pledges.remindAll.label'),
              icon: BellRing,
              requiresNetwork: true,
              onPress: () => setOverlayName('remind'),
            },
            {
              label: t('pledges.export'),
              icon: Share,
              requiresNetwork: true,
              onPress: () => sharePledgeList.mutate(),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'remind' && (
        <ConfirmDialog
          title={t('pledges.remindAll.title')}
          message={t('pledges.remindAll.message')}
          confirmLabel={t('pledges.remindAll.confirm')}
          sendWrite={remindOpenPledges.mutateAsync}
          onConfirmed={() => showSuccessToast(t('pledges.remindAll.result'))}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
