import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {useEvent, type StatusAction} from '../../../api/events';
import {useDashboard} from '../../../api/reports';
import type {Schemas} from '../../../api/types';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {getVisibleData} from '../../../components/states/QueryState';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import type {ScreenProps} from '../../../navigation/types';
import {CollapsedHeader, DashboardCover} from './DashboardCover';
import {DashboardFooter} from './DashboardFooter';
import {DeleteDraftDialog} from './DeleteDraftDialog';
import {useOpenDestination} from './destination';
import {EventOptionsSheet} from './EventOptionsSheet';
import {headerFeatureByPhase, listFeatures} from './features';
import {HostOverview} from './HostOverview';
import {getPhase} from './phase';
import {ResponsibilityCard} from './ResponsibilityCard';
import {StaffDuty} from './StaffDuty';
import {StatusDialog} from './StatusDialog';
import {TreasurerOverview} from './TreasurerOverview';

/** The scroll offset at which the cover's title passes under the collapsed header. */
const collapseOffset = 120;

export function EventDashboardScreen({route}: ScreenProps<'EventDashboard'>) {
  const query = useEvent(route.params.eventId);
  return (
    <QueryScreen query={query}>
      {event => <Dashboard event={event} staleEventBanner={<StaleDataBanner query={query} />} />}
    </QueryScreen>
  );
}

interface DashboardProps {
  event: Schemas['Event'];
  staleEventBanner: ReactNode;
}

function Dashboard({event, staleEventBanner}: DashboardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openDestination = useOpenDestination(event.id);
  const canViewReports = event.permissions.includes('view_reports');
  const query = useDashboard(event.id, canViewReports);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [openOverlay, setOpenOverlay] = useState<'options' | 'delete' | StatusAction>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const dashboard = getVisibleData(query);
  const state = {event, dashboard, phase: getPhase(event, dashboard)};

  const edit = {
    icon: Pencil,
    label: t('events.form.editTitle'),
    onPress: () => navigation.navigate('EditEvent', {eventId: event.id}),
  };
  const options = {
    icon: Ellipsis,
    label: t('events.dashboard.options'),
    onPress: () => setOpenOverlay('options'),
  };
  const featureActions = listFeatures(event, state.phase)
    .filter(({name}) => name === headerFeatureByPhase[state.phase])
    .map(({name, icon, destination}) => ({
      icon,
      label: t(`dashboard.features.${name}`),
      onPress: () => openDestination(destination),
    }));
  const canManage = event.permissions.includes('manage_event');
  const headerActions = canManage ? [...featureActions, options] : featureActions;
  const coverActions =
    canManage && isActionAllowed(event, 'edit')
      ? [...featureActions, edit, options]
      : headerActions;

  return (
    <Screen
      isFullBleed
      statusBarStyle={isCollapsed ? 'dark' : 'light'}
      footer={<DashboardFooter state={state} onPublish={() => setOpenOverlay('publish')} />}>
      <ScrollContent
        isRefreshable
        cover={<DashboardCover state={state} actions={coverActions} />}
        onCoverScroll={offset => setIsCollapsed(offset > collapseOffset)}>
        <ResponsibilityCard responsibility={event.responsibility} />
        {(event.role === 'checker' || event.role === 'vendor_manager') && (
          <>
            {staleEventBanner}
            <StaffDuty event={event} role={event.role} />
          </>
        )}
        {event.role === 'treasurer' && <TreasurerOverview state={state} />}
        {canViewReports && <HostOverview state={state} query={query} />}
      </ScrollContent>
      {isCollapsed && <CollapsedHeader state={state} actions={headerActions} />}
      {openOverlay === 'options' && (
        <EventOptionsSheet
          event={event}
          onStatusAction={setOpenOverlay}
          onDelete={() => setOpenOverlay('delete')}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'delete' && <DeleteDraftDialog event={event} onClose={closeOverlay} />}
      {openOverlay && openOverlay !== 'options' && openOverlay !== 'delete' && (
        <StatusDialog
          eventId={event.id}
          action={openOverlay}
          giftStyle={query.data?.giftStyle}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
