import {useTranslation} from 'react-i18next';
import {useRemoveStaff} from '../../api/staff';
import type {Schemas} from '../../api/types';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {getStaffName} from './StaffRow';

export function RemoveStaffDialog({
  member,
  onClose,
}: {
  member: Schemas['StaffAssignment'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const removeStaff = useRemoveStaff(member.eventId, member.id);
  return (
    <ConfirmDialog
      title={t('staff.removeTitle', {name: getStaffName(member)})}
      message={t('staff.removeMessage')}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={removeStaff.mutateAsync}
      onClose={onClose}
    />
  );
}
