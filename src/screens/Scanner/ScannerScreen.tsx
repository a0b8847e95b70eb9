import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useIsAppActive} from '../../api/connectivity';
import {useChangeListener} from '../../api/eventChanges';
import {useHostContact} from '../../api/staff';
import {useCheckInStore} from '../../context/CheckInProvider';
import {useDevice} from '../../context/services';
import type {ScreenProps} from '../../navigation/types';
import {Scanner} from './Scanner';
import {ScannerPlaceholder} from './ScannerPlaceholder';

export function ScannerScreen({route}: ScreenProps<'Scanner'>) {
  const {eventId} = route.params;
  const {checkIns, sync} = useCheckInStore(eventId);
  const {display} = useDevice();
  const isReady = useStore(checkIns.store, state => state.isReady);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  useChangeListener(eventId, sync);
  useHostContact(eventId); // Stores the number for a search that fails offline.

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    sync.setScannerOpen(true);
    display.setKeepAwake(true);
    return () => {
      sync.setScannerOpen(false);
      display.setKeepAwake(false);
    };
  }, [display, sync, isVisible]);

  if (!isReady) {
    return <ScannerPlaceholder sync={sync} />;
  }
  return (
    <Scanner
      key={eventId}
      checkIns={checkIns}
      sync={sync}
      isVisible={isVisible}
      routeParams={route.params}
    />
  );
}
