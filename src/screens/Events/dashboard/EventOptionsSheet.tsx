import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import type {StatusAction} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {ActionSheet} from '../../../components/overlays/ActionSheet';

interface EventOptionsSheetProps {
  event: Schemas['Event'];
  onStatusAction: (action: StatusAction) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function EventOptionsSheet({
  event,
  onStatusAction,
  onDelete,
  onClose,
}: EventOptionsSheetProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const eventId = event.id;
  return (
    <ActionSheet
      title={t('events.dashboard.options')}
      onClose={onClose}
      actions={[
        {
          label: t('events.dashboard.board'),
          icon: PartyPopper,
          onPress: () => navigate('Board', {eventId}),
        },
        {
          label: t('events.dashboard.gates'),
          icon: DoorOpen,
          onPress: () => navigate('Gates', {eventId}),
        },
        isActionAllowed(event, 'announce') && {
          label: t('events.dashboard.announce'),
          icon: Megaphone,
          requiresNetwork: true,
          onPress: () => navigate('Announcement', {eventId}),
        },
        isActionAllowed(event, 'start') && {
          label: t('events.statusActions.start.label'),
          icon: Radio,
          requiresNetwork: true,
          onPress: () => onStatusAction('start'),
        },
        isActionAllowed(event, 'end') && {
          label: t('events.statusActions.end.label'),
          icon: Flag,
          requiresNetwork: true,
          onPress: () => onStatusAction('end'),
        },
        event.permissions.includes('manage_payouts') && {
          label: t('handover.title'),
          icon: Crown,
          onPress: () => navigate('Handover', {eventId}),
        },
        isActionAllowed(event, 'cancel') && {
          label: t('events.dashboard.cancel'),
          icon: CalendarX,
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => navigate('CancelEvent', {eventId}),
        },
        isActionAllowed(event, 'delete') && {
          label: t('events.deleteDraft.label'),
          icon: Trash,
          isDestructive: true,
          requiresNetwork: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
