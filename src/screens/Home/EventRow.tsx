import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {CoverThumbnail} from '../../components/covers/CoverArt';
import {EventStatusChip} from '../../components/indicators/EventStatusChip';
import {ListRow} from '../../components/lists/ListRow';
import {formatDate} from '../../utils/dates';
import {describeDaysAndVenues} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';

export function EventRow({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={event.title}
      overline={event.role === 'host' ? undefined : t(`events.roles.${event.role}`)}
      caption={
        event.subEvents?.[1]
          ? describeDaysAndVenues(event.subEvents)
          : joinDetails(formatDate(event.startAt), event.venue)
      }
      leading={<CoverThumbnail branding={event} />}
      trailing={<EventStatusChip status={event.status} />}
      onPress={() => navigation.navigate('EventDashboard', {eventId: event.id})}
    />
  );
}
