import { type ReactNode, useState } from 'react';
import { AccountControls } from './controls/AccountControls.tsx';
import { CameraControls } from './controls/CameraControls.tsx';
import { DeviceControls } from './controls/DeviceControls.tsx';
import { HealthControls } from './controls/HealthControls.tsx';
import { VoiceControls } from './controls/VoiceControls.tsx';
import './preview.css';

export function PreviewPage(): ReactNode {
  const [frame, setFrame] = useState<{ appWindow: Window | null; loadTime: number }>();
  const appWindow = frame?.appWindow;
  return (
    <main className="preview">
      <iframe
        title="Fettle"
        src={window.location.href}
        onLoad={(event) =>
          setFrame({ appWindow: event.currentTarget.contentWindow, loadTime: event.timeStamp })
        }
      />
      {appWindow && (
        <aside key={frame.loadTime}>
          <h1>Fettle preview</h1>
          <AccountControls appWindow={appWindow} />
          <DeviceControls services={appWindow.fakeServices} />
          <VoiceControls services={appWindow.fakeServices} />
          <HealthControls services={appWindow.fakeServices} />
          <CameraControls services={appWindow.fakeServices} />
        </aside>
      )}
    </main>
  );
}
