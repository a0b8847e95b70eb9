import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Sets the colour of the status bar's content. `<StatusBar>` has no effect with the iOS 27 SDK. */
export function useStatusBarStyle(statusBarStyle: 'light' | 'dark'): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // Only a stack route has this option. A tab's parent is one.
      (navigation.getParent() ?? navigation).setOptions({statusBarStyle});
    }, [navigation, statusBarStyle]),
  );
}
