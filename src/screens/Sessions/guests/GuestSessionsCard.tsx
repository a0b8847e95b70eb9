import {useTranslation} from 'react-i18next';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {DetailRow} from '../../../components/lists/DetailRow';
import {formatWeekday} from '../../../utils/subEvents';
import {joinDetails} from '../../../utils/text';

/** A guest's reply to each sub-event. It renders nothing for an event with one. */
export function GuestSessionsCard({guest}: {guest: Schemas['Guest']}) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(guest.eventId);
  if (subEvents.length === 0) {
    return null;
  }
  return (
    <Card variant="muted" hasRows>
      <DividedRows>
        {subEvents.map(({id, title, startAt}) => {
          const reply = guest.subEventReplies?.[id];
          return (
            <DetailRow
              key={id}
              label={joinDetails(formatWeekday(startAt), title)}
              value={reply && t(`guests.statuses.${reply}`)}
              placeholder={t('sessions.guest.notInvited')}
            />
          );
        })}
      </DividedRows>
    </Card>
  );
}
