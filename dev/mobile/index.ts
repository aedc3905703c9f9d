import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/services';

// The imports are dynamic because each module has dependencies that fail on the other platform.
const servicesPromise: Promise<Services> =
  Platform.OS === 'web'
    ? import('./browser/browserServices').then(module => module.createBrowserServices())
    : import('./phoneServices').then(module => module.createPhoneServices());

function DevRoot(): ReactElement {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(DevRoot);
