import './configureZod';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { FONT_ASSETS } from './constants/fonts';
import { addHomeHistoryEntry } from './navigation/addHomeHistoryEntry';
import type { Services } from './services/Services';
import { AppProviders } from './shell/AppProviders';
import { APP_SCREENS } from './shell/appScreens';
import { RootNavigator } from './shell/RootNavigator';

void SplashScreen.preventAutoHideAsync();
addHomeHistoryEntry();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <RootNavigator screens={APP_SCREENS} onReady={SplashScreen.hide} />}
    </AppProviders>
  );
}
