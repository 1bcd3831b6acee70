import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import { browserLocalPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { getPorts } from '../addresses';
import { createDevServices } from '../createDevServices';
import { browserDevice } from './browserDevice';

const services = createDevServices(
  browserDevice,
  browserLocalPersistence,
  getPorts(import.meta.env.PORT_OFFSET),
);

createRoot(document.getElementById('root')!).render(createElement(App, services));
