import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {useEvent, type StatusAction} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import type {IconButtonProps} from '../../../components/buttons/IconButton';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import type {ScreenProps} from '../../../navigation/types';
import {DashboardCover} from './DashboardCover';
import {DeleteDraftDialog} from './DeleteDraftDialog';
import {EventOptionsSheet} from './EventOptionsSheet';
import {HostOverview} from './HostOverview';
import {ResponsibilityCard} from './ResponsibilityCard';
import {StaffDuty} from './StaffDuty';
import {StatusDialog} from './StatusDialog';

export function EventDashboardScreen({route, navigation}: ScreenProps<'EventDashboard'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const query = useEvent(eventId);
  const [openOverlay, setOpenOverlay] = useState<'options' | 'delete' | StatusAction>();
  const closeOverlay = () => setOpenOverlay(undefined);

  function listHeaderActions(event: Schemas['Event']): IconButtonProps[] {
    if (!event.permissions.includes('manage_event')) {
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
    return isActionAllowed(event, 'edit') ? [edit, options] : [options];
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
            <ResponsibilityCard responsibility={event.responsibility} />
            {event.role === 'checker' || event.role === 'vendor_manager' ? (
              <>
                <StaleDataBanner query={query} />
                <StaffDuty event={event} role={event.role} />
              </>
            ) : (
              <HostOverview event={event} />
            )}
          </ScrollContent>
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
  const {id: eventId, permissions, role} = event;

  if (isActionAllowed(event, 'publish') && permissions.includes('manage_event')) {
    return (
      <Button
        label={t('events.statusActions.publish.label')}
        icon={Send}
        requiresNetwork
        onPress={onPublish}
      />
    );
  }
  if (isActionAllowed(event, 'scan') && permissions.includes('scan_passes')) {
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
