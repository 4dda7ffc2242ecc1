import { App } from '@coilside/app/src/App';
import { createServices } from '@coilside/app/src/services/createServices';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SignInOverlay } from './SignInOverlay';

/** A phone finds the dev server on the host that it loaded the bundle from. */
function getServerOrigin(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

const serverOrigin = getServerOrigin();
const services = createServices({ apiUrl: `${serverOrigin}/api` });

export function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SignInOverlay serverOrigin={serverOrigin} />
    </>
  );
}
