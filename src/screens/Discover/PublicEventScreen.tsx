import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {usePublicEvent} from '../../api/discover';
import {findRestriction} from '../../api/eventActions';
import type {Schemas} from '../../api/types';
import {RestrictionNotice} from '../../components/indicators/RestrictionNotice';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import type {ScreenProps} from '../../navigation/types';
import {EventLinksCard} from '../Invitations/EventLinksCard';
import {InvitationNotice, RepliesClosedNotice} from '../Invitations/InvitationState';
import {InvitationView} from '../Invitations/InvitationView';
import {AttendButton} from './AttendButton';
import {ReportEventButton} from './ReportEventButton';

export function PublicEventScreen({route}: ScreenProps<'PublicEvent'>) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const query = usePublicEvent(route.params.eventId);

  function renderEvent({event, hostName, links, pageUrl}: Schemas['PublicEvent']) {
    // A user who is already on the list keeps their invitation after requests close.
    const restriction = findRestriction(event, event.attendance ? 'reply' : 'request');
    const isTicketRequired = event.requireTicket && links.hasTickets;
    const shareAction = {
      icon: Share2,
      label: t('invitations.share'),
      onPress: () => sharing.shareText(`${event.title}\n${pageUrl}`).catch(showErrorToast),
    };
    return (
      <InvitationView
        event={event}
        greeting={t(`events.types.${event.type}`)}
        hostName={hostName}
        isReplyByHidden={isTicketRequired || Boolean(event.attendance)}
        headerActions={[shareAction]}
        calendarUrl={restriction ? undefined : `${pageUrl}/calendar.ics`}
        notices={
          <>
            <StaleDataBanner query={query} />
            <RestrictionNotice restriction={restriction} />
            {!restriction && event.attendance && (
              <InvitationNotice state={event.attendance.state} event={event} />
            )}
            {!restriction && !event.attendance && !isTicketRequired && (
              <RepliesClosedNotice event={event} />
            )}
          </>
        }
        footer={!restriction && <AttendButton event={event} isTicketRequired={isTicketRequired} />}>
        <EventLinksCard eventId={event.id} links={links} refetchLinks={query.refetch} />
        <ReportEventButton event={event} />
      </InvitationView>
    );
  }

  return <QueryScreen query={query}>{renderEvent}</QueryScreen>;
}
