import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackButtonContext} from '../../../components/layout/Header';
import {useUshers} from '../../../context/services';
import {useIncomingLink} from '../../../navigation/links';
import type {ScreenProps} from '../../../navigation/types';
import {ScannerScreen} from '../../Scanner/ScannerScreen';
import {LeaveDialog} from './LeaveDialog';
import {StoppedScreen} from './StoppedScreen';
import {useStopDetection} from './useStopDetection';

/** An usher's whole app: the scanner, with Leave in place of Back, or the reason why it stopped. */
export function UsherScreen(props: ScreenProps<'Scanner'>) {
  const {eventId} = props.route.params;
  const {t} = useTranslation();
  const usher = useUshers(state => state.usher);
  const [isLeaving, setIsLeaving] = useState(false);
  useIncomingLink();
  useStopDetection(eventId);

  if (usher?.stopReason) {
    return <StoppedScreen usher={usher} reason={usher.stopReason} />;
  }
  const leaveButton = {
    icon: LogOut,
    label: t('ushers.leave.action'),
    onPress: () => setIsLeaving(true),
  };
  return (
    <BackButtonContext value={leaveButton}>
      <ScannerScreen {...props} />
      {isLeaving && <LeaveDialog eventId={eventId} onClose={() => setIsLeaving(false)} />}
    </BackButtonContext>
  );
}
