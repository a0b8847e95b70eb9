import {useTranslation} from 'react-i18next';
import {useAnalytics} from '../../api/reports';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import type {ScreenProps} from '../../navigation/types';
import {AttendanceChart} from './AttendanceChart';
import {CheckInChart} from './CheckInChart';
import {PledgeChart, RecordedChart} from './GiftBookCharts';
import {FundChart, TierChart} from './ProgressCharts';
import {RevenueChart} from './RevenueChart';
import {RsvpChart} from './RsvpChart';
import {VendorChart} from './VendorChart';

const skeleton = Array.from({length: 4}, (_, index) => <Skeleton key={index} height={172} />);

export function AnalyticsScreen({route}: ScreenProps<'Analytics'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const query = useAnalytics(eventId);
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('analytics.title')} />}>
      <ScrollContent isRefreshable>
        <QueryState query={query} skeleton={skeleton}>
          {report => (
            <>
              <RevenueChart report={report} />
              <RecordedChart report={report} />
              <PledgeChart report={report} />
              <CheckInChart report={report} />
              <RsvpChart report={report} />
              <VendorChart report={report} />
              <AttendanceChart report={report} />
              <TierChart report={report} />
              <FundChart report={report} />
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
