import Calendar from 'lucide-react-native/icons/calendar';
import Copy from 'lucide-react-native/icons/copy';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/lists/DetailRow';
import {DividedRows} from '../../components/layout/Divider';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import {formatDateTime, formatLongDate, formatTime} from '../../utils/dates';
import {formatEventStart, hasSeveralDays} from '../../utils/subEvents';
import {formatTimeAfter} from './eventTimes';
import {ThemedRow} from './ThemedRow';
import {useCopyAddress} from './useCopyAddress';

export type EventDetails = Pick<
  Schemas['Event'],
  'startAt' | 'endAt' | 'venue' | 'subEvents' | 'schedule' | 'livestreamUrl'
>;

function formatEventTime(timestamp: string, event: EventDetails): string {
  return hasSeveralDays(event)
    ? formatDateTime(timestamp)
    : formatTimeAfter(event.startAt, timestamp);
}

/** Leaves the times and venues of an event with sub-events to their own cards. */
export function EventDetailsCard({
  event,
  calendarUrl,
}: {
  event: EventDetails;
  calendarUrl?: string;
}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  const {venue, subEvents, livestreamUrl} = event;
  const firstLabels = event.schedule.slice(0, 3).map(item => item.label);
  const copyAddress = useCopyAddress(venue);
  const openCalendar =
    calendarUrl && subEvents?.length !== 0
      ? () => sharing.openUrl(calendarUrl).catch(showErrorToast)
      : undefined;
  const timeRange = t(
    openCalendar ? 'invitations.timeRangeWithCalendar' : 'invitations.timeRange',
    {
      start: formatTime(event.startAt),
      end: formatEventTime(event.endAt, event),
    },
  );

  return (
    <Card variant="onDark" hasRows>
      <DividedRows isOnDark>
        <ThemedRow
          icon={Calendar}
          title={formatEventStart(event, formatLongDate)}
          caption={subEvents ? openCalendar && t('invitations.addToCalendar') : timeRange}
          onPress={openCalendar}
        />
        {!subEvents && (
          <ThemedRow
            icon={MapPin}
            title={venue || t('events.venueNotAnnounced')}
            action={
              venue
                ? {label: t('invitations.copyAddress'), icon: Copy, onPress: copyAddress}
                : undefined
            }
          />
        )}
        {livestreamUrl && (
          <ThemedRow
            icon={Video}
            title={t('invitations.livestream.title')}
            caption={t('invitations.livestream.caption')}
            onPress={() => sharing.openUrl(livestreamUrl).catch(showErrorToast)}
          />
        )}
        {event.schedule.length > 0 && (
          <ThemedRow
            icon={ListOrdered}
            title={t('invitations.schedule')}
            caption={firstLabels.join(', ')}
            onPress={() => setIsScheduleOpen(true)}
          />
        )}
      </DividedRows>
      {isScheduleOpen && <ScheduleSheet event={event} onClose={() => setIsScheduleOpen(false)} />}
    </Card>
  );
}

function ScheduleSheet({event, onClose}: {event: EventDetails; onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <Sheet overlay={useOverlay(onClose)} title={t('invitations.schedule')}>
      <DividedRows>
        {event.schedule.map((item, index) => (
          <DetailRow key={index} label={formatEventTime(item.time, event)} value={item.label} />
        ))}
      </DividedRows>
    </Sheet>
  );
}
