import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../api/eventActions';
import {useRemoveSubEvent, type SubEvent} from '../../api/subEvents';
import type {Schemas} from '../../api/types';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {formatMessageDateTime} from '../../utils/dates';
import {SessionSheet} from './SessionSheet';

type Change = 'added' | 'changed';

export type SessionOverlay =
  | {name: 'form'; subEvent?: SubEvent}
  | {name: 'remove'; subEvent: SubEvent}
  | {name: 'announce'; subEvent: SubEvent; change: Change};

const announcedFields = ['startAt', 'endAt', 'venue'] as const;

interface SessionOverlaysProps {
  event: Schemas['Event'];
  overlay: SessionOverlay;
  onChange: (overlay: SessionOverlay | undefined) => void;
}

export function SessionOverlays({event, overlay, onChange}: SessionOverlaysProps) {
  const onClose = () => onChange(undefined);

  function offerAnnouncement(saved: SubEvent) {
    const previous = overlay.subEvent;
    const affectsGuests =
      saved.invitedCount > 0 && announcedFields.some(field => previous?.[field] !== saved[field]);
    if (affectsGuests && isActionAllowed(event, 'announce')) {
      onChange({name: 'announce', subEvent: saved, change: previous ? 'changed' : 'added'});
    }
  }

  switch (overlay.name) {
    case 'form':
      return (
        <SessionSheet
          event={event}
          subEvent={overlay.subEvent}
          onSaved={offerAnnouncement}
          onRemove={subEvent => onChange({name: 'remove', subEvent})}
          onClose={onClose}
        />
      );
    case 'remove':
      return <RemovalDialog eventId={event.id} subEvent={overlay.subEvent} onClose={onClose} />;
    case 'announce':
      return (
        <AnnouncementDialog
          eventId={event.id}
          subEvent={overlay.subEvent}
          change={overlay.change}
          onClose={onClose}
        />
      );
  }
}

interface DialogProps {
  eventId: string;
  subEvent: SubEvent;
  onClose: () => void;
}

function RemovalDialog({eventId, subEvent, onClose}: DialogProps) {
  const {t} = useTranslation();
  const removeSubEvent = useRemoveSubEvent(eventId, subEvent.id);
  const message = t('sessions.removal.message');
  return (
    <ConfirmDialog
      title={t('sessions.removal.title', {title: subEvent.title})}
      message={subEvent.hasTables ? `${message} ${t('sessions.removal.tables')}` : message}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={() => removeSubEvent.mutateAsync()}
      onClose={onClose}
    />
  );
}

function AnnouncementDialog({eventId, subEvent, change, onClose}: DialogProps & {change: Change}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const suggestedMessage = t(`sessions.announce.${change}Message`, {
    title: subEvent.title,
    dateTime: formatMessageDateTime(subEvent.startAt),
    venue: subEvent.venue || t('events.venueNotAnnounced'),
  });
  return (
    <ConfirmDialog
      title={t('events.announce.title')}
      message={t(`sessions.announce.${change}`)}
      confirmLabel={t('events.announce.confirm')}
      cancelLabel={t('events.announce.cancel')}
      onConfirmed={() =>
        navigation.navigate('Announcement', {
          eventId,
          suggestedMessage,
          segment: {subEventId: subEvent.id},
        })
      }
      onClose={onClose}
    />
  );
}
