import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Avatar} from '../../components/graphics/Avatar';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {StatusChip} from '../../components/indicators/StatusChip';
import type {Tone} from '../../constants/colors';
import {i18n} from '../../locales/i18n';
import {formatPhone, joinDetails} from '../../utils/text';

const roleTones: Record<Schemas['StaffRole'], Tone> = {
  co_host: 'brand',
  checker: 'success',
  vendor_manager: 'info',
  treasurer: 'warning',
};

export function getStaffName({displayName, phone, email}: Schemas['StaffAssignment']): string {
  return displayName || email || (phone ? formatPhone(phone) : i18n.t('ushers.role'));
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
        <StatusChip
          tone={roleTones[member.role]}
          label={member.isUsher ? t('ushers.role') : t(`events.roles.${member.role}`)}
        />
      }
      onPress={onPress}
    />
  );
}
