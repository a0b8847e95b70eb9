import {addMilliseconds} from 'date-fns/addMilliseconds';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import type {EventValues} from '../../../navigation/types';
import {DateTimeRow} from './DateTimeRow';
import {ReplyByRow} from './ReplyByRow';
import {ScheduleRow} from './ScheduleRow';
import {TextRow} from './TextRow';
import {TypeRow} from './TypeRow';

export function DetailCards({hostName}: {hostName?: string}) {
  const {t} = useTranslation();
  const {control} = useFormContext<EventValues>();
  const start = useController({control, name: 'startAt'});
  const end = useController({control, name: 'endAt'});

  function changeStart(startAt: string) {
    const durationMs = differenceInMilliseconds(end.field.value, start.field.value);
    start.field.onChange(startAt);
    end.field.onChange(addMilliseconds(startAt, durationMs).toISOString());
  }

  return (
    <>
      <Card variant="muted" hasRows>
        <DividedRows>
          <TypeRow />
          <DateTimeRow
            icon={Calendar}
            label={t('events.form.startAt')}
            value={start.field.value}
            error={start.fieldState.error?.message}
            onChange={changeStart}
          />
          <DateTimeRow
            icon={Clock}
            label={t('events.form.endAt')}
            value={end.field.value}
            error={end.fieldState.error?.message}
            onChange={end.field.onChange}
          />
          <TextRow icon={MapPin} name="venue" />
        </DividedRows>
      </Card>
      <Card variant="muted" hasRows>
        <DividedRows>
          <TextRow
            icon={UserRound}
            name="hostedBy"
            defaultText={hostName}
            hint={t('events.form.hints.hostedBy')}
          />
          <TextRow icon={FileText} name="description" />
          <TextRow icon={MailOpen} name="invitationMessage" />
          <ScheduleRow />
          <ReplyByRow />
          <TextRow icon={Video} name="livestreamUrl" hint={t('events.form.hints.livestreamUrl')} />
        </DividedRows>
      </Card>
    </>
  );
}
