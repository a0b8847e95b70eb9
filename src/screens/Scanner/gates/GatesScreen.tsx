import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useScanConflicts, useScannerDevices} from '../../../api/checkIns';
import {EventHeader} from '../../../components/layout/EventHeader';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {EmptyState} from '../../../components/states/EmptyState';
import type {Scan} from '../../../db/scan';
import type {ScreenProps} from '../../../navigation/types';
import {ConflictCard} from './ConflictCard';
import {DeviceRow} from './DeviceRow';
import {UndoScanDialog} from './UndoScanDialog';

const tabs = ['devices', 'conflicts'] as const;

interface TabProps {
  eventId: string;
  header: ReactNode;
}

export function GatesScreen({route}: ScreenProps<'Gates'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('devices');
  const options = tabs.map(value => ({value, label: t(`scanner.gates.${value}`)}));
  const TabList = tab === 'devices' ? DeviceList : ConflictList;
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('scanner.gates.title')} />}>
      <TabList
        eventId={eventId}
        header={<SegmentedControl options={options} value={tab} onChange={setTab} />}
      />
    </Screen>
  );
}

function DeviceList({eventId, header}: TabProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const devices = useScannerDevices(eventId);
  const {dataUpdatedAt} = devices;
  return (
    <PagedList
      query={devices}
      header={header}
      renderItem={device => <DeviceRow device={device} readAtMs={dataUpdatedAt} />}
      empty={
        <EmptyState
          illustration="event"
          title={t('scanner.gates.noDevicesTitle')}
          message={t('scanner.gates.noDevicesMessage')}
          action={{
            label: t('scanner.gates.openScanner'),
            icon: ScanLine,
            onPress: () => navigation.navigate('Scanner', {eventId}),
          }}
        />
      }
    />
  );
}

function ConflictList({eventId, header}: TabProps) {
  const {t} = useTranslation();
  const conflicts = useScanConflicts(eventId);
  const [selectedScan, setSelectedScan] = useState<Scan>();
  return (
    <>
      <PagedList
        query={conflicts}
        header={header}
        separator="gap"
        getKey={({id, checkpointId}) => `${id}:${checkpointId}`}
        renderItem={conflict => <ConflictCard conflict={conflict} onUndo={setSelectedScan} />}
        empty={
          <EmptyState
            illustration="guests"
            title={t('scanner.gates.noConflictsTitle')}
            message={t('scanner.gates.noConflictsMessage')}
          />
        }
      />
      {selectedScan && (
        <UndoScanDialog
          eventId={eventId}
          scan={selectedScan}
          onClose={() => setSelectedScan(undefined)}
        />
      )}
    </>
  );
}
