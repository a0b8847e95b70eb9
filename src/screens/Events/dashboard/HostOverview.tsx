import {findRestriction, isActionAllowed} from '../../../api/eventActions';
import {useDashboard} from '../../../api/reports';
import type {Schemas} from '../../../api/types';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {TileGridSkeleton} from '../../../components/indicators/StatTile';
import {CommandCenterTile} from './CommandCenterTile';
import {DashboardTiles} from './DashboardTiles';
import {SetupChecklist} from './SetupChecklist';

const skeleton = (
  <>
    <Skeleton height={70} />
    <TileGridSkeleton tileCount={8} />
  </>
);

/** The dashboard of a host or a co-host. */
export function HostOverview({event}: {event: Schemas['Event']}) {
  return (
    <QueryState query={useDashboard(event.id)} skeleton={skeleton}>
      {dashboard => (
        <>
          {isActionAllowed(event, 'publish') ? (
            <SetupChecklist event={event} dashboard={dashboard} />
          ) : (
            <RestrictionNotice restriction={findRestriction(event, 'edit')} />
          )}
          <CommandCenterTile eventId={event.id} dashboard={dashboard} />
          <DashboardTiles eventId={event.id} dashboard={dashboard} />
        </>
      )}
    </QueryState>
  );
}
