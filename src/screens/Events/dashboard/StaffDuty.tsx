import {useTranslation} from 'react-i18next';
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
