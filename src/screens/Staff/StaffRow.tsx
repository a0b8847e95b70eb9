import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Avatar} from '../../components/graphics/Avatar';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {StatusChip} from '../../components/indicators/StatusChip';
import type {Tone} from '../../constants/colors';
import {formatPhone, joinDetails} from '../../utils/text';

const roleTones: Record<Schemas['StaffRole'], Tone> = {
  co_host: 'brand',
  checker: 'success',
  vendor_manager: 'info',
  treasurer: 'warning',
};

export function getStaffName({displayName, phone, email}: Schemas['StaffAssignment']): string {
  return displayName || email || formatPhone(phone ?? '');
}

export function StaffRow({
  member,
  onPress,
}: {
  member: Schemas['StaffAssignment'];
  onPress: () => void;
}) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={getStaffName(member)}
      caption={joinDetails(member.responsibility, !member.hasOpenedEvent && t('staff.notOpened'))}
      avatar={
        member.displayName ? (
          <Avatar name={member.displayName} />
        ) : (
          <IconBadge icon={UserRound} tone="neutral" />
        )
      }
      trailing={
        <StatusChip tone={roleTones[member.role]} label={t(`events.roles.${member.role}`)} />
      }
      onPress={onPress}
    />
  );
}
