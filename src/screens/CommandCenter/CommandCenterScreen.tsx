import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDismissDevice} from '../../api/checkIns';
import {isActionAllowed} from '../../api/eventActions';
import {useEvent} from '../../api/events';
import {useCommandCenter} from '../../api/reports';
import type {Schemas} from '../../api/types';
import {EventHeader} from '../../components/layout/EventHeader';
import type {IconButtonProps} from '../../components/buttons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {TileGridSkeleton} from '../../components/indicators/StatTile';
import type {ScreenProps} from '../../navigation/types';
import {CheckpointCountsCard} from '../Checkpoints/CheckpointCountsCard';
import {SessionPills} from '../Sessions/SessionPills';
import {useSessionChoice} from '../Sessions/useSessionChoice';
import {ActivityList} from './ActivityList';
import {CheckInCard} from './CheckInCard';
import {CounterTiles} from './CounterTiles';
import {ExpectedVendors} from './ExpectedVendors';
import {HealthNotices} from './HealthNotices';

const skeleton = (
  <>
    <Skeleton height={56} />
    <Skeleton height={140} />
    <TileGridSkeleton tileCount={6} />
  </>
);

export function CommandCenterScreen({route, navigation}: ScreenProps<'CommandCenter'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const {subEvents, chosenId, chooseSubEvent} = useSessionChoice(eventId);
  const query = useCommandCenter(eventId, chosenId);
  const event = useEvent(eventId).data;
  const dismissDevice = useDismissDevice(eventId);
  const [selectedDeviceId, setSelectedDeviceId] = useState<string>();
  const canScan = event !== undefined && isActionAllowed(event, 'scan');
  const scanAction: IconButtonProps = {
    icon: ScanLine,
    label: t('events.dashboard.scan'),
    variant: 'primary',
    onPress: () => navigation.navigate('Scanner', {eventId}),
  };

  function showGuests(filter: Schemas['GuestFilter']) {
    const subEventId = subEvents.length > 0 ? query.data?.subEventId : undefined;
    navigation.navigate('Guests', {eventId, filter, subEventId});
  }

  return (
    <Screen
      header={
        <EventHeader
          eventId={eventId}
          title={t('commandCenter.title')}
          actions={canScan ? [scanAction] : []}
        />
      }>
      <ScrollContent isRefreshable>
        <SessionPills
          subEvents={subEvents}
          selectedId={chosenId ?? query.data?.subEventId}
          onSelect={chooseSubEvent}
        />
        <QueryState query={query} skeleton={skeleton}>
          {report => (
            <>
              <HealthNotices
                report={report}
                isUnreachable={query.isError}
                onDismiss={setSelectedDeviceId}
              />
              <CheckInCard
                eventId={eventId}
                report={report}
                onPress={() => showGuests('checked_in')}
              />
              <CounterTiles eventId={eventId} report={report} onShowGuests={showGuests} />
              <CheckpointCountsCard checkpoints={report.checkpoints} />
              <ActivityList report={report} />
              <ExpectedVendors eventId={eventId} vendors={report.expectedVendors} />
            </>
          )}
        </QueryState>
      </ScrollContent>
      {selectedDeviceId ? (
        <ConfirmDialog
          title={t('commandCenter.dismissal.title')}
          message={t('commandCenter.dismissal.message')}
          confirmLabel={t('commandCenter.dismissal.confirm')}
          sendWrite={() => dismissDevice.mutateAsync(selectedDeviceId)}
          onClose={() => setSelectedDeviceId(undefined)}
        />
      ) : null}
    </Screen>
  );
}
