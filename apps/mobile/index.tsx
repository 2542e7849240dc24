import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { App } from './App.tsx';
import { createDeviceServices } from './device/services.ts';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

function Root(): ReactNode {
  return <App services={services} onReady={SplashScreen.hide} />;
}

registerRootComponent(Root);
