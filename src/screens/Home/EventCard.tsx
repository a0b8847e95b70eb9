import {useNavigation} from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import IdCard from 'lucide-react-native/icons/id-card';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../api/eventActions';
import type {Schemas} from '../../api/types';
import {Cover} from '../../components/covers/Cover';
import {CoverChip} from '../../components/covers/CoverChip';
import {CoverTitle} from '../../components/covers/CoverTitle';
import {EventStatusChip} from '../../components/indicators/EventStatusChip';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/buttons/Touchable';
import {formatDateTime} from '../../utils/dates';
import {describeDaysAndVenues} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {LiveFigures} from './LiveFigures';

export const eventCardHeight = 300;

export function EventCard({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const chips = (
    <>
      <EventStatusChip status={event.status} />
      <CoverChip
        themeColor={event.themeColor}
        icon={event.permissions.includes('manage_event') ? Crown : IdCard}
        label={t(`events.roles.${event.role}`)}
      />
    </>
  );
  return (
    <Touchable onPress={() => navigation.navigate('EventDashboard', {eventId: event.id})}>
      <Cover branding={event} minHeight={eventCardHeight} top={chips}>
        <CoverTitle variant="displayLarge" title={event.title} />
        <Text color="textOnDarkSecondary" numberOfLines={2}>
          {event.subEvents?.[1]
            ? describeDaysAndVenues(event.subEvents)
            : joinDetails(formatDateTime(event.startAt), event.venue)}
        </Text>
        {isActionAllowed(event, 'end') && event.permissions.includes('view_reports') && (
          <LiveFigures eventId={event.id} />
        )}
      </Cover>
    </Touchable>
  );
}
