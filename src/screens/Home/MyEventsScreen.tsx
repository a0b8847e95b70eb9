import {useTranslation} from 'react-i18next';
import {useMyEvents} from '../../api/events';
import {Header} from '../../components/layout/Header';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/layout/Screen';
import {EventRow} from './EventRow';
import {NoEventsState} from './NoEventsState';

export function MyEventsScreen() {
  const {t} = useTranslation();
  const events = useMyEvents();
  return (
    <Screen header={<Header title={t('home.myEvents')} />}>
      <PagedList
        query={events}
        renderItem={event => <EventRow event={event} />}
        empty={<NoEventsState />}
      />
    </Screen>
  );
}
