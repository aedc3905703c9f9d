import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { createCrashlyticsReporter } from '@/services/crashReporter/crashlyticsReporter';
import { createDeviceServices } from '@/services/createDeviceServices';

const crashReporter = createCrashlyticsReporter();

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
}

const services = createDeviceServices({ apiUrl, billing: unavailableBilling, crashReporter });

registerRootComponent(() => createElement(App, { services }));
