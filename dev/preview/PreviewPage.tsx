import { type ReactNode, type SyntheticEvent, useState } from 'react';
import type { FakeServices } from '../fakes/services.ts';
import { AccountControls } from './controls/AccountControls.tsx';
import { CameraControls } from './controls/CameraControls.tsx';
import { DeviceControls } from './controls/DeviceControls.tsx';
import { HealthControls } from './controls/HealthControls.tsx';
import { VoiceControls } from './controls/VoiceControls.tsx';
import './preview.css';

interface LoadedApp {
  loadTime: number;
  services: FakeServices;
  restartApp: () => void;
}

export function PreviewPage(): ReactNode {
  const [app, setApp] = useState<LoadedApp>();

  function handleLoad({ currentTarget, timeStamp }: SyntheticEvent<HTMLIFrameElement>): void {
    const appWindow = currentTarget.contentWindow;
    if (!appWindow) return;
    setApp({
      loadTime: timeStamp,
      services: appWindow.fakeServices,
      restartApp: () => appWindow.location.assign('/'),
    });
  }

  return (
    <main className="preview">
      <iframe title="Fettle" src={window.location.href} onLoad={handleLoad} />
      {app && (
        <aside key={app.loadTime}>
          <h1>Fettle preview</h1>
          <AccountControls services={app.services} onSignIn={app.restartApp} />
          <DeviceControls services={app.services} />
          <VoiceControls services={app.services} />
          <HealthControls services={app.services} />
          <CameraControls services={app.services} />
        </aside>
      )}
    </main>
  );
}
