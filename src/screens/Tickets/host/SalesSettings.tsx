import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useSetRequireTicket} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/indicators/Notice';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {Toggle} from '../../../components/inputs/Toggle';

interface SalesSettingsProps {
  event: Schemas['Event'];
  tiers: Schemas['TicketTier'][];
}

/** Says whether tickets are on sale, and who needs one. */
export function SalesSettings({event, tiers}: SalesSettingsProps) {
  const {t} = useTranslation();
  const setRequireTicket = useSetRequireTicket(event.id);
  const title = t('tickets.requireTicket.title');
  const restriction = findRestriction(event, 'sell_tickets');
  const hasListedTier = tiers.some(tier => tier.status !== 'archived' && !tier.isHidden);
  return (
    <>
      <RestrictionNotice
        restriction={restriction}
        message={t(restriction?.isTemporary ? 'tickets.draftNote' : 'tickets.closedNote')}
      />
      <Card variant="muted" hasRows>
        <ListRow
          title={title}
          caption={t(`tickets.requireTicket.captions.${event.visibility}`)}
          action={
            <Toggle
              label={title}
              value={event.requireTicket}
              requiresNetwork
              isLoading={setRequireTicket.isPending}
              onChange={setRequireTicket.mutate}
            />
          }
        />
      </Card>
      {event.requireTicket && !hasListedTier && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('tickets.requireTicket.unlistedTitle')}
          message={t('tickets.requireTicket.unlistedMessage')}
        />
      )}
    </>
  );
}
