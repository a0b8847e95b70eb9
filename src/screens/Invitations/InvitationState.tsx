import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Notice} from '../../components/indicators/Notice';
import {StatusChip} from '../../components/indicators/StatusChip';
import type {Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {formatCalendarDate} from '../../utils/dates';

type State = Schemas['InvitationState'];
type ReplyDeadline = Pick<Schemas['Event'], 'replyBy' | 'isPastReplyBy'>;

const appearances: Record<State, {tone: Tone; icon: IconComponent}> = {
  invited: {tone: 'brand', icon: Info},
  going: {tone: 'success', icon: Check},
  checked_in: {tone: 'success', icon: Check},
  declined: {tone: 'neutral', icon: Info},
  awaiting_approval: {tone: 'warning', icon: Clock},
  awaiting_ticket: {tone: 'info', icon: Check},
  rejected: {tone: 'neutral', icon: Info},
  refunded: {tone: 'neutral', icon: Info},
  cancelled: {tone: 'error', icon: Ban},
  ended: {tone: 'neutral', icon: Info},
};

export function InvitationChip({state}: {state: State}) {
  const {t} = useTranslation();
  const {tone, icon} = appearances[state];
  return (
    <StatusChip
      label={t(`invitations.chips.${state}`)}
      tone={tone}
      icon={tone === 'success' ? icon : undefined}
    />
  );
}

/** Explains a state that the greeting and the buttons do not. */
export function InvitationNotice({state, event}: {state: State; event?: ReplyDeadline}) {
  const {t} = useTranslation();
  if (event?.isPastReplyBy && (state === 'invited' || state === 'declined')) {
    return <RepliesClosedNotice event={event} hasDeclined={state === 'declined'} />;
  }
  if (state === 'invited' || state === 'going') {
    return null;
  }
  return (
    <Notice
      {...appearances[state]}
      title={t(`invitations.notices.${state}.title`)}
      message={t(`invitations.notices.${state}.message`)}
    />
  );
}

/** Shows nothing until the reply-by day has ended. */
export function RepliesClosedNotice({
  event,
  hasDeclined,
}: {
  event: ReplyDeadline;
  hasDeclined?: boolean;
}) {
  const {t} = useTranslation();
  if (!event.replyBy || !event.isPastReplyBy) {
    return null;
  }
  const reason = t('invitations.repliesClosed.reason', {date: formatCalendarDate(event.replyBy)});
  const advice = t('invitations.repliesClosed.advice');
  return hasDeclined ? (
    <Notice
      {...appearances.declined}
      title={t('invitations.notices.declined.title')}
      message={`${reason}. ${advice}`}
    />
  ) : (
    <Notice tone="warning" icon={Clock} title={reason} message={advice} />
  );
}

export function UnfundedRefundNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('invitations.notices.awaiting_funds.title')}
      message={t('invitations.notices.awaiting_funds.message')}
    />
  );
}

export function NoSessionsNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('invitations.notices.no_sub_events.title')}
      message={t('invitations.notices.no_sub_events.message')}
    />
  );
}
