import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent, type StatusAction} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import type {IconButtonProps} from '../../../components/buttons/IconButton';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import type {ScreenProps} from '../../../navigation/types';
import {DashboardCover} from './DashboardCover';
import {EventOptionsSheet} from './EventOptionsSheet';
import {HostOverview} from './HostOverview';
import {StatusDialog} from './StatusDialog';

export function EventDashboardScreen({route, navigation}: ScreenProps<'EventDashboard'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const query = useEvent(eventId);
  const [openOverlay, setOpenOverlay] = useState<'options' | StatusAction>();
  const closeOverlay = () => setOpenOverlay(undefined);

  function listHeaderActions({permissions, status}: Schemas['Event']): IconButtonProps[] {
    if (!permissions.includes('manage_event')) {
      return [];
    }
    const edit = {
      icon: Pencil,
      label: t('events.form.editTitle'),
      onPress: () => navigation.navigate('EditEvent', {eventId}),
    };
    const options = {
      icon: Ellipsis,
      label: t('events.dashboard.options'),
      onPress: () => setOpenOverlay('options'),
    };
    return status === 'ended' || status === 'cancelled' ? [options] : [edit, options];
  }

  return (
    <QueryScreen query={query}>
      {event => (
        <Screen
          isFullBleed
          footer={<MainAction event={event} onPublish={() => setOpenOverlay('publish')} />}>
          <ScrollContent
            isRefreshable
            cover={<DashboardCover event={event} actions={listHeaderActions(event)} />}>
            {event.role === 'checker' || event.role === 'vendor_manager' ? (
              <>
                <StaleDataBanner query={query} />
                <EmptyState
                  illustration="guests"
                  title={t(`events.dashboard.duties.${event.role}.title`)}
                  message={t(`events.dashboard.duties.${event.role}.message`)}
                />
              </>
            ) : (
              <HostOverview event={event} />
            )}
          </ScrollContent>
          {openOverlay === 'options' && (
            <EventOptionsSheet
              event={event}
              onStatusAction={setOpenOverlay}
              onClose={closeOverlay}
            />
          )}
          {openOverlay && openOverlay !== 'options' && (
            <StatusDialog eventId={eventId} action={openOverlay} onClose={closeOverlay} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function MainAction({event, onPublish}: {event: Schemas['Event']; onPublish: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: eventId, status, permissions, role} = event;

  if (status === 'draft' && permissions.includes('manage_event')) {
    return (
      <Button
        label={t('events.statusActions.publish.label')}
        icon={Send}
        requiresNetwork
        onPress={onPublish}
      />
    );
  }
  if ((status === 'published' || status === 'live') && permissions.includes('scan_passes')) {
    return (
      <Button
        label={t('events.dashboard.scan')}
        icon={ScanLine}
        onPress={() => navigation.navigate('Scanner', {eventId})}
      />
    );
  }
  if (role === 'vendor_manager') {
    return (
      <Button
        label={t('events.dashboard.openVendors')}
        icon={Store}
        onPress={() => navigation.navigate('Vendors', {eventId})}
      />
    );
  }
  return null;
}
