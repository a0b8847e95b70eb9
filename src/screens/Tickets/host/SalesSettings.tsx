import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useSetRequireTicket} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {Notice} from '../../../components/indicators/Notice';
import {Toggle} from '../../../components/inputs/Toggle';

/** Says who can buy. Only a public event is in Discover, so only it has the `requireTicket` switch. */
export function SalesSettings({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const setRequireTicket = useSetRequireTicket(event.id);
  const title = t('tickets.requireTicket.title');
  const restriction = findRestriction(event, 'sell_tickets');
  return (
    <>
      <RestrictionNotice
        restriction={restriction}
        message={t(restriction?.isTemporary ? 'tickets.draftNote' : 'tickets.closedNote')}
      />
      {event.visibility === 'private' ? (
        <Notice tone="info" icon={Info} title={t('tickets.privateNote')} />
      ) : (
        <Card variant="muted" hasRows>
          <ListRow
            title={title}
            caption={t('tickets.requireTicket.caption')}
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
      )}
    </>
  );
}
