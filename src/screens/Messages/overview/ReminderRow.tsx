import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetReminder} from '../../../api/messages';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Toggle} from '../../../components/inputs/Toggle';
import {ListRow} from '../../../components/lists/ListRow';
import {i18n} from '../../../locales/i18n';
import {formatDateTime} from '../../../utils/dates';
import {toPluralValues} from '../../Guests/guestLabels';
import {ReminderSheet} from './ReminderSheet';

function describeReminder({kind, state, sendAt, guestCount}: Schemas['Reminder']): string {
  const time = sendAt ? formatDateTime(sendAt) : '';
  return state === 'available'
    ? `${time}\n${i18n.t(`messages.reminders.audiences.${kind}`, toPluralValues(guestCount))}`
    : i18n.t(`messages.reminders.states.${state}`, {time});
}

export function ReminderRow({eventId, reminder}: {eventId: string; reminder: Schemas['Reminder']}) {
  const {t} = useTranslation();
  const setReminder = useSetReminder(eventId);
  const [isOpen, setIsOpen] = useState(false);
  const {kind, isOn, state} = reminder;
  const title = t(`messages.reminders.titles.${kind}`);
  const caption = describeReminder(reminder);
  const isEventClosed = state === 'event_closed';
  const hasSwitch = state === 'available' || (isOn && !isEventClosed);
  return (
    <>
      <ListRow
        title={title}
        caption={caption}
        avatar={<IconBadge icon={AlarmClock} tone={hasSwitch ? 'info' : 'neutral'} />}
        hasChevron={!hasSwitch && !isEventClosed}
        onPress={isEventClosed ? undefined : () => setIsOpen(true)}
        action={
          hasSwitch && (
            <Toggle
              label={title}
              value={isOn}
              requiresNetwork
              isLoading={setReminder.isPending}
              onChange={value => setReminder.mutate({kind, isOn: value})}
            />
          )
        }
      />
      {isOpen && (
        <ReminderSheet
          eventId={eventId}
          reminder={reminder}
          caption={caption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
