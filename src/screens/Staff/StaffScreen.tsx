import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStaff} from '../../api/staff';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {EventHeader} from '../../components/layout/EventHeader';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {HandoverLinkCard} from '../Handover/HandoverLinkCard';
import {AddUsherCard} from '../Ushers/host/AddUsherCard';
import {AddStaffSheet} from './AddStaffSheet';
import {EditStaffSheet} from './EditStaffSheet';
import {RemoveStaffDialog} from './RemoveStaffDialog';
import {StaffRow} from './StaffRow';

type OpenOverlay = {name: 'add'} | {name: 'edit' | 'remove'; member: Schemas['StaffAssignment']};

export function StaffScreen({route}: ScreenProps<'Staff'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const staff = useStaff(eventId);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);

  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('staff.title')} />}
      footer={
        <Button
          label={t('staff.add')}
          icon={UserRoundPlus}
          requiresNetwork
          onPress={() => setOpenOverlay({name: 'add'})}
        />
      }>
      <PagedList
        query={staff}
        header={
          <>
            <AddUsherCard eventId={eventId} />
            <HandoverLinkCard eventId={eventId} />
          </>
        }
        renderItem={member => (
          <StaffRow
            member={member}
            onPress={() => setOpenOverlay({name: member.isUsher ? 'remove' : 'edit', member})}
          />
        )}
        empty={
          <EmptyState
            illustration="guests"
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
          />
        }
      />
      {openOverlay?.name === 'add' && <AddStaffSheet eventId={eventId} onClose={closeOverlay} />}
      {openOverlay?.name === 'edit' && (
        <EditStaffSheet
          member={openOverlay.member}
          onRemove={() => setOpenOverlay({...openOverlay, name: 'remove'})}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'remove' && (
        <RemoveStaffDialog member={openOverlay.member} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
