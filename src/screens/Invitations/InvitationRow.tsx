import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {CoverThumbnail} from '../../components/covers/CoverArt';
import {ListRow} from '../../components/lists/ListRow';
import {formatDate} from '../../utils/dates';
import {describeEventVenue, formatEventStart} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {InvitationChip} from './InvitationState';

interface InvitationRowProps {
  invitation: Schemas['Invitation'];
  /** The whole list. Rows for one event, as a family has, also name their guest. */
  invitations: Schemas['Invitation'][];
}

export function InvitationRow({invitation, invitations}: InvitationRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {event, guest, state, token} = invitation;
  const isEventRepeated = invitations.filter(other => other.event.id === event.id).length > 1;
  const openInvitation = () => navigation.navigate('Invitation', {token});

  return (
    <ListRow
      title={event.title}
      overline={isEventRepeated ? t('invitations.forGuest', {name: guest.name}) : undefined}
      caption={joinDetails(formatEventStart(event, formatDate), describeEventVenue(event))}
      leading={<CoverThumbnail branding={event} />}
      trailing={state !== 'invited' && <InvitationChip state={state} />}
      action={
        state === 'invited' && (
          <Button
            label={t('invitations.reply')}
            accessibilityLabel={t('invitations.replyTo', {title: event.title})}
            variant="tonal"
            size="small"
            onPress={openInvitation}
          />
        )
      }
      onPress={openInvitation}
    />
  );
}
