import Printer from 'lucide-react-native/icons/printer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSeatingPlan} from '../../api/seating';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {getVisibleData, QueryPlaceholder} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {TileGridSkeleton} from '../../components/indicators/StatTile';
import type {ScreenProps} from '../../navigation/types';
import {SeatingActions} from './SeatingActions';
import {SeatingSummary} from './SeatingSummary';
import {TableGrid} from './TableGrid';
import {TableOverlays, type TableOverlay} from './TableOverlays';
import {TablesHeader} from './TablesHeader';
import {useTableTheme} from './useTableTheme';

const skeleton = (
  <>
    <Skeleton height={64} />
    <TileGridSkeleton tileCount={6} />
  </>
);

export function TablesScreen({route}: ScreenProps<'Tables'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const query = useSeatingPlan(eventId);
  const theme = useTableTheme(eventId);
  const [overlay, setOverlay] = useState<TableOverlay>();
  const plan = getVisibleData(query);

  if (!plan) {
    return (
      <Screen header={<TablesHeader eventId={eventId} />}>
        <ScrollContent>
          <QueryPlaceholder query={query} skeleton={skeleton} />
        </ScrollContent>
      </Screen>
    );
  }

  const printAction = {
    icon: Printer,
    label: t('tables.print.title'),
    requiresNetwork: true,
    onPress: () => setOverlay({name: 'print'}),
  };
  const summary = (
    <>
      <StaleDataBanner query={query} />
      <SeatingSummary
        eventId={eventId}
        plan={plan}
        onUndo={runId => setOverlay({name: 'undo', runId})}
      />
    </>
  );
  return (
    <Screen
      header={<TablesHeader eventId={eventId} actions={[printAction]} />}
      footer={
        <SeatingActions
          eventId={eventId}
          plan={plan}
          onAdd={missingSeatCount => setOverlay({name: 'add', missingSeatCount})}
        />
      }>
      <TableGrid
        tables={plan.tables}
        color={theme.base}
        header={summary}
        onOpen={table => setOverlay({name: 'details', table})}
      />
      {overlay && (
        <TableOverlays eventId={eventId} plan={plan} overlay={overlay} onChange={setOverlay} />
      )}
    </Screen>
  );
}
