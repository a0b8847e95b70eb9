import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useTranslation} from 'react-i18next';
import {useCheckpoints} from '../../../api/checkpoints';
import {findRestriction} from '../../../api/eventActions';
import type {Schemas} from '../../../api/types';
import {EmptyState} from '../../../components/states/EmptyState';

interface StaffDutyProps {
  event: Schemas['Event'];
  role: 'checker' | 'vendor_manager';
}

/** Tells a member with one task what it is, or why the gate is closed. */
export function StaffDuty({event, role}: StaffDutyProps) {
  const {t} = useTranslation();
  const restriction = findRestriction(event, 'scan');
  if (role === 'checker' && restriction?.code === 'event_ended') {
    return <EndedGate eventId={event.id} reason={restriction.reason} />;
  }
  if (restriction) {
    return (
      <EmptyState
        illustration="guests"
        title={restriction.reason}
        message={t(`events.dashboard.${restriction.isTemporary ? 'gateNotOpen' : 'gateClosed'}`)}
      />
    );
  }
  return (
    <EmptyState
      illustration="guests"
      title={t(`events.dashboard.duties.${role}.title`)}
      message={t(`events.dashboard.duties.${role}.message`)}
    />
  );
}

/** Shop orders can still be collected after the event. */
function EndedGate({eventId, reason}: {eventId: string; reason: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const orderCheckpoint = useCheckpoints(eventId).data?.orderCheckpoint;
  const collectAction = {
    label: t('shop.orders.scan'),
    icon: ScanLine,
    onPress: () => navigation.navigate('Scanner', {eventId, collectsOrders: true}),
  };
  return (
    <EmptyState
      illustration="guests"
      title={reason}
      message={t(orderCheckpoint ? 'scanner.orders.afterEvent' : 'events.dashboard.gateClosed')}
      action={orderCheckpoint && collectAction}
    />
  );
}
