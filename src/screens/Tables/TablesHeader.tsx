import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetSeatedSubEvent, useSubEventSummaries} from '../../api/subEvents';
import type {IconButtonProps} from '../../components/buttons/IconButton';
import {EventHeader} from '../../components/layout/EventHeader';
import {Header} from '../../components/layout/Header';
import {ChoiceSheet} from '../../components/overlays/ChoiceSheet';
import {showSuccessToast} from '../../components/overlays/Toast';
import {formatWeekday} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {convertSubEventToChoice} from '../Sessions/sessionLabels';

interface TablesHeaderProps {
  eventId: string;
  actions?: IconButtonProps[];
}

/** With several sub-events, it names the one that has the tables and lets the host choose another. */
export function TablesHeader({eventId, actions = []}: TablesHeaderProps) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(eventId);
  const setSeatedSubEvent = useSetSeatedSubEvent(eventId);
  const isCompact = useIsCompactWidth();
  const [isChoosing, setIsChoosing] = useState(false);
  const seated = subEvents.find(subEvent => subEvent.hasTables);
  if (!seated) {
    return <EventHeader eventId={eventId} title={t('tables.title')} actions={actions} />;
  }

  const chooseAction = {
    icon: CalendarDays,
    label: t('sessions.tables.choose'),
    requiresNetwork: true,
    onPress: () => setIsChoosing(true),
  };
  return (
    <>
      <Header
        title={t('tables.title')}
        caption={joinDetails(seated.title, !isCompact && formatWeekday(seated.startAt))}
        actions={[chooseAction, ...actions]}
      />
      {isChoosing && (
        <ChoiceSheet
          title={chooseAction.label}
          choices={subEvents.map(convertSubEventToChoice)}
          sendWrite={setSeatedSubEvent.mutateAsync}
          onChosen={({title}) => showSuccessToast(t('sessions.tables.moved', {title}))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
