import {NavigationContainer} from '@react-navigation/native';
import {AppProviders, type AppProps} from './src/context/AppProviders';
import {navigationTheme} from './src/navigation/navigationTheme';
import {RootNavigator} from './src/navigation/RootNavigator';

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <NavigationContainer theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>
  );
}
