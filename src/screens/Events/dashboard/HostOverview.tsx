import {findRestriction} from '../../../api/eventActions';
import type {ReadResult, Schemas} from '../../../api/types';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {TileGridSkeleton} from '../../../components/indicators/StatTile';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {mainFeatureByPhase} from './DashboardFooter';
import {DashboardTiles} from './DashboardTiles';
import {headerFeatureByPhase, listFeatures, type DashboardFeature} from './features';
import {findHeadline} from './headline';
import {HeadlineCard} from './HeadlineCard';
import {InvitationReadyCard} from './InvitationReadyCard';
import type {DashboardState, PartialDashboardState} from './phase';
import {SetupChecklist} from './SetupChecklist';
import {TaskCard} from './TaskCard';

const skeleton = (
  <>
    <Skeleton height={124} />
    <TileGridSkeleton tileCount={6} />
  </>
);

interface HostOverviewProps {
  state: PartialDashboardState;
  query: ReadResult<Schemas['Dashboard']>;
}

/** The dashboard of a member who may see reports. Its tiles also open when `query` has failed. */
export function HostOverview({state, query}: HostOverviewProps) {
  const {event, phase} = state;
  const features = listFeatures(event, phase).filter(
    ({name}) => name !== mainFeatureByPhase[phase] && name !== headerFeatureByPhase[phase],
  );
  return (
    <>
      {phase === 'cancelled' && <RestrictionNotice restriction={findRestriction(event, 'edit')} />}
      <QueryState query={query} skeleton={skeleton}>
        {dashboard => <LoadedOverview state={{event, phase, dashboard}} features={features} />}
      </QueryState>
      {query.error && !state.dashboard && <DashboardTiles state={state} features={features} />}
    </>
  );
}

function LoadedOverview({state, features}: {state: DashboardState; features: DashboardFeature[]}) {
  const {event, phase, dashboard} = state;
  const headline = findHeadline(state);
  const cardFeatureName = phase === 'noGuests' ? 'guests' : headline?.featureName;
  const cardFeature = features.find(feature => feature.name === cardFeatureName);
  return (
    <>
      {phase === 'draft' && event.permissions.includes('manage_event') && (
        <SetupChecklist event={event} dashboard={dashboard} />
      )}
      {cardFeature && phase === 'noGuests' && <InvitationReadyCard event={event} />}
      {cardFeature && headline && (
        <HeadlineCard eventId={event.id} feature={cardFeature} headline={headline} />
      )}
      <TaskCard state={state} />
      <DashboardTiles
        state={state}
        features={features.filter(feature => feature !== cardFeature)}
      />
    </>
  );
}
