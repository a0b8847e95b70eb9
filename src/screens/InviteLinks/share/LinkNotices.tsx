import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/indicators/Notice';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {formatCount} from '../../../utils/text';

interface LinkNoticesProps {
  event: Schemas['Event'];
  links: Schemas['InviteLink'][];
}

/** Says why no link of the event takes replies, and how many people await approval. */
export function LinkNotices({event, links}: LinkNoticesProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const restriction = findRestriction(event, 'request');
  const pendingCount = links.reduce((total, link) => total + link.pendingSeatCount, 0);

  if (restriction) {
    return (
      <RestrictionNotice
        restriction={restriction}
        message={t(restriction.isTemporary ? 'inviteLinks.draftNote' : 'inviteLinks.closedNote')}
      />
    );
  }
  return (
    <>
      {event.isPastReplyBy && (
        <Notice
          tone="neutral"
          icon={CalendarX}
          title={t('inviteLinks.pastReplyBy')}
          message={t('inviteLinks.pastReplyByNote')}
          trailing={
            <TextButton
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditEvent', {eventId: event.id})}
            />
          }
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('inviteLinks.pending', {
            count: pendingCount,
            peopleCount: formatCount(pendingCount),
          })}
          trailing={
            <TextButton
              label={t('inviteLinks.review')}
              onPress={() =>
                navigation.navigate('Guests', {eventId: event.id, filter: 'pending_request'})
              }
            />
          }
        />
      )}
    </>
  );
}
