import { App } from '@fettle/mobile/App.tsx';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createFakeServices, type FakeServices } from '../fakes/services.ts';
import { browserFilePicker } from './browser-file-picker.ts';
import { browserPasskeys } from './browser-passkeys.ts';
import { PreviewPage } from './PreviewPage.tsx';

declare global {
  interface Window {
    /** Used by the preview's controls and by the browser tests. */
    fakeServices: FakeServices;
  }
}

const MIN_WIDTH_FOR_CONTROLS = 760;

window.fakeServices = createFakeServices({
  apiUrl: process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? '/api',
  fetch,
  keyValueStore: AsyncStorage,
});

const services = {
  ...window.fakeServices,
  passkeys: browserPasskeys,
  filePicker: browserFilePicker,
};

/** A wide window shows the controls beside an iframe, in which this entry renders the app. */
function Root(): ReactNode {
  return window.innerWidth >= MIN_WIDTH_FOR_CONTROLS ? (
    <PreviewPage />
  ) : (
    <App services={services} />
  );
}

registerRootComponent(Root);
