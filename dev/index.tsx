import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { BrowserApp } from './browser-app';

registerRootComponent(BrowserApp);
