import { registerRootComponent } from 'expo';

import { createApp } from '@/App';

import { createDevServices } from './services';

registerRootComponent(createApp(createDevServices()));
