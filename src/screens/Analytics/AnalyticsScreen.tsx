import {useTranslation} from 'react-i18next';
import {useAnalytics} from '../../api/reports';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import type {ScreenProps} from '../../navigation/types';
import {CheckpointCountsCard} from '../Checkpoints/CheckpointCountsCard';
import {SessionPills} from '../Sessions/SessionPills';
import {useSessionChoice} from '../Sessions/useSessionChoice';
import {AttendanceChart} from './AttendanceChart';
import type {ChartProps} from './ChartCard';
import {CheckInChart} from './CheckInChart';
import {PledgeChart, RecordedChart} from './GiftBookCharts';
import {FundChart, TierChart} from './ProgressCharts';
import {RevenueChart} from './RevenueChart';
import {RsvpChart} from './RsvpChart';
import {ShopChart} from './ShopChart';
import {VendorChart} from './VendorChart';

const skeleton = Array.from({length: 4}, (_, index) => <Skeleton key={index} height={172} />);

export function AnalyticsScreen({route}: ScreenProps<'Analytics'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const {subEvents, chosenId, chooseSubEvent} = useSessionChoice(eventId);
  const query = useAnalytics(eventId, chosenId);
  const Charts = subEvents.length > 0 ? ChartsBySession : EventCharts;
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('analytics.title')} />}>
      <ScrollContent isRefreshable>
        <SessionPills
          subEvents={subEvents}
          selectedId={chosenId ?? query.data?.subEventId}
          onSelect={chooseSubEvent}
        />
        <QueryState query={query} skeleton={skeleton}>
          {report => <Charts report={report} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

function EventCharts({report}: ChartProps) {
  return (
    <>
      <MoneyCharts report={report} />
      <GuestCharts report={report} />
      <VendorChart report={report} />
      <AttendanceChart report={report} />
      <GoalCharts report={report} />
    </>
  );
}

/** Puts the charts that the chosen session changes next to its pill. */
function ChartsBySession({report}: ChartProps) {
  const {t} = useTranslation();
  return (
    <>
      <GuestCharts report={report} />
      <AttendanceChart report={report} />
      <SectionHeader title={t('analytics.wholeEvent')} />
      <MoneyCharts report={report} />
      <VendorChart report={report} />
      <GoalCharts report={report} />
    </>
  );
}

function MoneyCharts({report}: ChartProps) {
  return (
    <>
      <RevenueChart report={report} />
      <ShopChart report={report} />
      <RecordedChart report={report} />
      <PledgeChart report={report} />
    </>
  );
}

function GuestCharts({report}: ChartProps) {
  return (
    <>
      <CheckInChart report={report} />
      <CheckpointCountsCard checkpoints={report.checkpoints} />
      <RsvpChart report={report} />
    </>
  );
}

function GoalCharts({report}: ChartProps) {
  return (
    <>
      <TierChart report={report} />
      <FundChart report={report} />
    </>
  );
}
