import '@/lib/i18n';
import { registerRootComponent } from 'expo';
import { keepAppOffline } from '@/lib/offline-app';
import { App } from './App';

registerRootComponent(App);
keepAppOffline();
