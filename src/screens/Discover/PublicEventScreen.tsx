import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {usePublicEvent} from '../../api/discover';
import type {Schemas} from '../../api/types';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import type {ScreenProps} from '../../navigation/types';
import {EventLinksCard} from '../Invitations/EventLinksCard';
import {InvitationNotice} from '../Invitations/InvitationState';
import {InvitationView} from '../Invitations/InvitationView';
import {AttendButton} from './AttendButton';
import {ReportEventButton} from './ReportEventButton';

export function PublicEventScreen({route}: ScreenProps<'PublicEvent'>) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const query = usePublicEvent(route.params.eventId);

  function renderEvent({event, hostName, links, pageUrl}: Schemas['PublicEvent']) {
    const closedState =
      event.status === 'ended' || event.status === 'cancelled' ? event.status : undefined;
    const state = closedState ?? event.attendance?.state;
    const shareAction = {
      icon: Share2,
      label: t('invitations.share'),
      onPress: () => sharing.shareText(`${event.title}\n${pageUrl}`).catch(showErrorToast),
    };
    return (
      <InvitationView
        event={event}
        greeting={
          hostName ? t('discover.hostedBy', {name: hostName}) : t(`events.types.${event.type}`)
        }
        headerActions={[shareAction]}
        calendarUrl={closedState ? undefined : `${pageUrl}/calendar.ics`}
        notices={
          <>
            <StaleDataBanner query={query} />
            {state ? <InvitationNotice state={state} /> : null}
          </>
        }
        footer={
          !closedState && (
            <AttendButton
              event={event}
              isTicketRequired={event.requireTicket && links.hasTickets}
            />
          )
        }>
        <EventLinksCard eventId={event.id} links={links} />
        <ReportEventButton event={event} />
      </InvitationView>
    );
  }

  return <QueryScreen query={query}>{renderEvent}</QueryScreen>;
}
