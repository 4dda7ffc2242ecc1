import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { getApiUrl } from './src/services/apiUrl';
import { createServices } from './src/services/createServices';

const services = createServices({ apiUrl: getApiUrl() });

registerRootComponent(() => createElement(App, { services }));
