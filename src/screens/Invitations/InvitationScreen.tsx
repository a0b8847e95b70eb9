import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {useInvitation} from '../../api/invitations';
import type {ReadResult, Schemas} from '../../api/types';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import type {ScreenProps} from '../../navigation/types';
import {formatLongDate, formatMessageDateTime, formatTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {ReportEventButton} from '../Discover/ReportEventButton';
import {OwnAnswersCard} from '../Questions/answers/OwnAnswersCard';
import {EventLinksCard} from './EventLinksCard';
import {HostMessageCard} from './HostMessageCard';
import {HostUpdates} from './HostUpdates';
import {InvitationFooter} from './InvitationFooter';
import {InvitationNotice, NoSessionsNotice, UnfundedRefundNotice} from './InvitationState';
import {InvitationView} from './InvitationView';
import {SessionReplyCard} from './SessionReplyCard';
import {useReplyDraft} from './useReplyDraft';

/** Leaves out the personal link, which would hand the guest's pass to whoever receives it. */
function buildShareText(event: Schemas['Event']): string {
  if (event.subEvents) {
    const lines = event.subEvents.map(({title, startAt, venue}) =>
      joinDetails(title, formatMessageDateTime(startAt), venue),
    );
    return [event.title, ...lines].join('\n');
  }
  return joinDetails(
    event.title,
    formatLongDate(event.startAt),
    formatTime(event.startAt),
    event.venue,
  );
}

export function InvitationScreen({route}: ScreenProps<'Invitation'>) {
  const {token} = route.params;
  const query = useInvitation(token);
  return (
    <QueryScreen query={query}>
      {invitation => <LoadedInvitation key={token} invitation={invitation} query={query} />}
    </QueryScreen>
  );
}

interface LoadedInvitationProps {
  invitation: Schemas['Invitation'];
  query: ReadResult<Schemas['Invitation']>;
}

function LoadedInvitation({invitation, query}: LoadedInvitationProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const draft = useReplyDraft(invitation);
  const {event, guest, links, state, token} = invitation;
  const isExpected = state === 'invited' || state === 'going';
  const shareAction = {
    icon: Share2,
    label: t('invitations.share'),
    onPress: () => sharing.shareText(buildShareText(event)).catch(showErrorToast),
  };
  return (
    <InvitationView
      event={event}
      greeting={t(`invitations.greetings.${isExpected ? state : 'other'}`, {name: guest.name})}
      hostName={invitation.hostName}
      isReplyByHidden={state !== 'invited' && state !== 'declined'}
      headerActions={[shareAction]}
      calendarUrl={isExpected || draft.canChange ? `${guest.inviteUrl}/calendar.ics` : undefined}
      notices={
        <>
          <StaleDataBanner query={query} />
          <InvitationNotice state={state} event={event} />
          {event.subEvents?.length === 0 && (isExpected || state === 'declined') && (
            <NoSessionsNotice />
          )}
          {invitation.refundStatus === 'awaiting_funds' && <UnfundedRefundNotice />}
          <HostUpdates updates={invitation.updates} />
        </>
      }
      sessionCards={event.subEvents?.map(subEvent => (
        <SessionReplyCard
          key={subEvent.id}
          invitation={invitation}
          subEvent={subEvent}
          draft={draft}
        />
      ))}
      footer={<InvitationFooter invitation={invitation} draft={draft} />}>
      {isExpected && <HostMessageCard message={event.invitationMessage} />}
      <OwnAnswersCard invitation={invitation} />
      {links && (
        <EventLinksCard
          eventId={event.id}
          links={links}
          refetchLinks={query.refetch}
          inviteToken={token}
          guestName={guest.name}
        />
      )}
      <ReportEventButton event={event} inviteToken={token} />
    </InvitationView>
  );
}
