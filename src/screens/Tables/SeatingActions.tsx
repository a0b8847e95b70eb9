import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useSeatAutomatically} from '../../api/seating';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Notice} from '../../components/indicators/Notice';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {toPluralValues} from '../Guests/guestLabels';
import {sumFreeSeats} from './tableLabels';

interface SeatingActionsProps {
  eventId: string;
  plan: Schemas['SeatingPlan'];
  onAdd: (missingSeatCount: number) => void;
}

export function SeatingActions({eventId, plan, onAdd}: SeatingActionsProps) {
  const {t} = useTranslation();
  const seatAutomatically = useSeatAutomatically(eventId);
  const isCompact = useIsCompactWidth();
  const {unseatedCount} = plan;
  const canSeat = plan.tables.length > 0 && unseatedCount > 0;
  const hasNoRoom = canSeat && seatAutomatically.data?.unseatedCount === unseatedCount;
  const reservedSeatCount = sumFreeSeats(plan.tables.filter(table => table.groupName !== ''));
  const size = isCompact && canSeat ? 'small' : 'regular';

  function addTables() {
    seatAutomatically.reset();
    onAdd(hasNoRoom ? unseatedCount : unseatedCount - sumFreeSeats(plan.tables));
  }

  return (
    <>
      {hasNoRoom && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('tables.auto.noRoom', toPluralValues(unseatedCount))}
          message={
            reservedSeatCount > 0
              ? t('tables.auto.reservedHint', toPluralValues(reservedSeatCount))
              : t('tables.auto.noRoomHint')
          }
        />
      )}
      <ButtonRow>
        <Button
          label={t('tables.add.title')}
          variant={plan.tables.length > 0 ? 'outline' : 'primary'}
          size={size}
          requiresNetwork
          onPress={addTables}
        />
        {canSeat && (
          <Button
            label={t('tables.auto.submit')}
            size={size}
            requiresNetwork
            isLoading={seatAutomatically.isPending}
            onPress={seatAutomatically.mutate}
          />
        )}
      </ButtonRow>
    </>
  );
}
