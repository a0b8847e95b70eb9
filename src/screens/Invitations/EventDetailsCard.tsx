import {startOfDay} from 'date-fns/startOfDay';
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
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import {convertToWat, formatDateTime, formatLongDate, formatTime} from '../../utils/dates';
import {ThemedRow} from './ThemedRow';

export type EventDetails = Pick<
  Schemas['Event'],
  'startAt' | 'endAt' | 'venue' | 'schedule' | 'livestreamUrl'
>;

/** 6 AM on the second day, counted from the start of the first. */
const firstNightEndMs = 30 * 60 * 60 * 1000;

/** Formats a timestamp of the event's first day or night as its time, and any other with its date. */
function formatEventTime(timestamp: string, event: EventDetails): string {
  const offsetMs = Date.parse(timestamp) - startOfDay(convertToWat(event.startAt)).getTime();
  return offsetMs >= 0 && offsetMs <= firstNightEndMs
    ? formatTime(timestamp)
    : formatDateTime(timestamp);
}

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
  const {venue, livestreamUrl} = event;
  const firstLabels = event.schedule.slice(0, 3).map(item => item.label);

  function copyAddress() {
    sharing.copyText(venue);
    showSuccessToast(t('invitations.addressCopied'));
  }

  return (
    <Card variant="onDark" hasRows>
      <DividedRows isOnDark>
        <ThemedRow
          icon={Calendar}
          title={formatLongDate(event.startAt)}
          caption={t(calendarUrl ? 'invitations.timeRangeWithCalendar' : 'invitations.timeRange', {
            start: formatTime(event.startAt),
            end: formatEventTime(event.endAt, event),
          })}
          onPress={
            calendarUrl ? () => sharing.openUrl(calendarUrl).catch(showErrorToast) : undefined
          }
        />
        <ThemedRow
          icon={MapPin}
          title={venue || t('events.venueNotAnnounced')}
          action={
            venue
              ? {label: t('invitations.copyAddress'), icon: Copy, onPress: copyAddress}
              : undefined
          }
        />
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
