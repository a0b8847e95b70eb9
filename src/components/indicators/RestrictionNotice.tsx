import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import type {Schemas} from '../../api/types';
import {Notice} from './Notice';

interface RestrictionNoticeProps {
  restriction: Schemas['Restriction'] | undefined;
  /** What the restriction means on this screen. */
  message?: string;
}

/** Gives the server's reason why an event refuses an action. */
export function RestrictionNotice({restriction, message}: RestrictionNoticeProps) {
  if (!restriction) {
    return null;
  }
  const texts = {title: restriction.reason, message};
  if (restriction.code === 'event_cancelled') {
    return <Notice tone="error" icon={Ban} {...texts} />;
  }
  return <Notice tone={restriction.isTemporary ? 'warning' : 'neutral'} icon={Info} {...texts} />;
}
