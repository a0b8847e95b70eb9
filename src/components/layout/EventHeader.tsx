import {useEvent} from '../../api/events';
import {Header, type HeaderProps} from './Header';

/** A Header whose caption is the title of the event. */
export function EventHeader({eventId, ...props}: HeaderProps & {eventId: string}) {
  return <Header caption={useEvent(eventId).data?.title} {...props} />;
}
