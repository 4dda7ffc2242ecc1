import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { getApiUrl } from './src/services/network/apiUrl';
import { createServices } from './src/services/createServices';
import { registerServiceWorker } from './src/services/serviceWorker';

const services = createServices({ apiUrl: getApiUrl(), sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });

registerRootComponent(() => createElement(App, { services }));
registerServiceWorker().catch(noop);
