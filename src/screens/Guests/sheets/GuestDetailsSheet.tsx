import Armchair from 'lucide-react-native/icons/armchair';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {useSeatingPlan} from '../../../api/seating';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {Button, type ButtonProps} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Notice} from '../../../components/indicators/Notice';
import {ActionRows, type SheetAction} from '../../../components/overlays/ActionSheet';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {useDevice} from '../../../context/services';
import {useWhatsAppInvitation} from '../invite/useWhatsAppInvitation';
import {GuestAnswersCard, useGuestQuestions} from '../../Questions/host/GuestAnswers';
import {GuestSessionsCard} from '../../Sessions/guests/GuestSessionsCard';
import {useAnswerRequest} from '../useAnswerRequest';
import {buildSendOverlay, type GuestOverlay, type NewLinkCause} from './guestOverlay';
import {GuestSummary} from './GuestSummary';

interface GuestDetailsSheetProps {
  guest: Schemas['Guest'];
  /** Why the guest has just been given a new link. */
  newLinkCause?: NewLinkCause;
  onOpen: (overlay: GuestOverlay) => void;
  onClose: () => void;
}

export function GuestDetailsSheet({guest, newLinkCause, onOpen, onClose}: GuestDetailsSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const isCorrected = newLinkCause !== undefined && newLinkCause !== 'reissued';
  const actions = useGuestActions(guest, isCorrected, onOpen);
  const buttons = useGuestButtons(guest, newLinkCause !== undefined, onOpen).map(button => (
    <Button
      key={button.label}
      {...button}
      requiresNetwork
      onPress={() => overlay.close(button.onPress)}
    />
  ));
  return (
    <Sheet overlay={overlay} title={guest.name} footer={<ButtonRow>{buttons}</ButtonRow>}>
      {newLinkCause && (
        <Notice
          tone="brand"
          icon={RefreshCw}
          title={t(`guests.newLink.${newLinkCause}.title`)}
          message={t(`guests.newLink.${newLinkCause}.message`)}
        />
      )}
      <GuestSummary guest={guest} />
      <GuestSessionsCard guest={guest} />
      <GuestAnswersCard guest={guest} />
      <ActionRows overlay={overlay} actions={actions} />
    </Sheet>
  );
}

type OpenOverlay = GuestDetailsSheetProps['onOpen'];

function useGuestButtons(
  guest: Schemas['Guest'],
  hasNewLink: boolean,
  onOpen: OpenOverlay,
): ButtonProps[] {
  const {t} = useTranslation();
  const {answerRequest} = useAnswerRequest(guest);
  const openWhatsApp = useWhatsAppInvitation(guest.eventId);
  const sendLabel = guest.inviteStatus === 'not_sent' ? 'send' : 'resend';
  const {approve, reject, whatsApp, send} = {
    approve: {label: t('guests.requests.approve'), onPress: () => answerRequest('accepted')},
    reject: {
      label: t('guests.requests.reject'),
      variant: 'outline',
      onPress: () => answerRequest('rejected'),
    },
    whatsApp: {
      label: t('guests.channels.whatsapp'),
      icon: MessageCircle,
      variant: 'outline',
      onPress: () => openWhatsApp(guest.id),
    },
    send: {
      label: t(`guests.details.${hasNewLink ? 'sendNewLink' : sendLabel}`),
      onPress: () => onOpen(buildSendOverlay(guest)),
    },
  } satisfies Record<string, ButtonProps>;

  if (guest.rsvp === 'pending_request') {
    return [reject, approve];
  }
  if (guest.rsvp === 'rejected') {
    return [approve];
  }
  if (guest.isRefunded) {
    return [];
  }
  return guest.phone || guest.email ? [whatsApp, send] : [whatsApp];
}

function useGuestActions(
  guest: Schemas['Guest'],
  isCorrected: boolean,
  onOpen: OpenOverlay,
): (SheetAction | false)[] {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const hasQuestions = useGuestQuestions(guest).length > 0;
  const hasSubEvents = useSubEventSummaries(guest.eventId).length > 0;
  const hasTables = Boolean(useSeatingPlan(guest.eventId).data?.tables.length);
  const hasInvitation = guest.rsvp !== 'pending_request' && guest.rsvp !== 'rejected';
  const canReply = hasInvitation && guest.ticketId === undefined && !guest.needsTicket;
  const hasReplied = guest.rsvp === 'accepted' || guest.rsvp === 'declined';
  const hasValidTicket = guest.ticketId !== undefined && !guest.isRefunded;
  // A list that was restored from storage has no personal links.
  const canCopyLink = hasInvitation && guest.inviteUrl !== '';

  function copyLink() {
    sharing.copyText(guest.inviteUrl);
    showSuccessToast(t('common.linkCopied'));
  }

  return [
    isCorrected &&
      canReply &&
      hasReplied &&
      !guest.checkedInAt && {
        label: t('guests.discardReply.action'),
        caption: t('guests.discardReply.actionCaption'),
        icon: UserX,
        requiresNetwork: true,
        onPress: () => onOpen({name: 'discardReply', guest}),
      },
    canReply && {
      label: t('guests.details.reply'),
      icon: Reply,
      requiresNetwork: true,
      onPress: () => onOpen({name: 'reply', guest}),
    },
    {
      label: t('guests.details.edit'),
      icon: Pencil,
      requiresNetwork: true,
      onPress: () => onOpen({name: 'edit', guest}),
    },
    hasSubEvents && {
      label: t('sessions.guest.choose'),
      icon: CalendarDays,
      requiresNetwork: true,
      onPress: () => onOpen({name: 'guestSessions', guest}),
    },
    hasQuestions && {
      label: t('questions.editAnswers'),
      icon: ClipboardList,
      requiresNetwork: true,
      onPress: () => onOpen({name: 'answers', guest}),
    },
    hasTables &&
      Boolean(guest.seatCount) && {
        label: t('guests.details.move'),
        icon: Armchair,
        requiresNetwork: true,
        onPress: () => onOpen({name: 'move', guest}),
      },
    canCopyLink && {label: t('guests.details.copyLink'), icon: Link, onPress: copyLink},
    (canReply || hasValidTicket) && {
      label: t('guests.details.print'),
      icon: Printer,
      requiresNetwork: true,
      onPress: () => onOpen({name: 'print', guestIds: [guest.id]}),
    },
    hasInvitation && {
      label: t('guests.reissue.action'),
      caption: t('guests.reissue.actionCaption'),
      icon: RefreshCw,
      requiresNetwork: true,
      onPress: () => onOpen({name: 'reissue', guest}),
    },
    !hasValidTicket && {
      label: t('guests.details.remove'),
      icon: Trash,
      isDestructive: true,
      requiresNetwork: true,
      onPress: () => onOpen({name: 'removeGuest', guest}),
    },
  ];
}
