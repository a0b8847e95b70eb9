import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Text} from '../../../components/text/Text';
import {ReplyByRow} from './ReplyByRow';
import {ScheduleRow} from './ScheduleRow';
import {TextRow} from './TextRow';
import {EndRow, StartRow} from './TimeRows';
import {TypeRow} from './TypeRow';

interface DetailCardsProps {
  savedEvent?: Schemas['Event'];
  hostName?: string;
}

export function DetailCards({savedEvent, hostName}: DetailCardsProps) {
  const {t} = useTranslation();
  return (
    <>
      {savedEvent?.subEvents ? (
        <SessionsCard eventId={savedEvent.id} subEventCount={savedEvent.subEvents.length} />
      ) : (
        <Card variant="muted" hasRows>
          <DividedRows>
            <TypeRow />
            <StartRow />
            <EndRow />
            <TextRow icon={MapPin} name="venue" />
          </DividedRows>
        </Card>
      )}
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
          <ScheduleRow subEvents={savedEvent?.subEvents ?? []} />
          <ReplyByRow />
          <TextRow icon={Video} name="livestreamUrl" hint={t('events.form.hints.livestreamUrl')} />
        </DividedRows>
      </Card>
    </>
  );
}

/** An event with several sub-events takes its end and its venues from them. */
function SessionsCard({eventId, subEventCount}: {eventId: string; subEventCount: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card variant="muted" hasRows>
        <DividedRows>
          <TypeRow />
          <StartRow />
          <DetailRow
            icon={MapPin}
            label={t('sessions.eventForm.label')}
            placeholder={t('sessions.total', {total: subEventCount})}
            onPress={() => navigation.navigate('Sessions', {eventId})}
          />
        </DividedRows>
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('sessions.eventForm.hint')}
      </Text>
    </>
  );
}
