import type { ReactNode } from 'react';
import type { FakeServices } from '../../fakes/services.ts';
import { usePolledValue } from './usePolledValue.ts';

function listDeviceEvents({ notifications, sharing }: FakeServices): string[] {
  return [
    ...[...notifications.scheduledById.values()].map(
      ({ title, body, deliveryTime }) =>
        `Notification at ${deliveryTime.toLocaleString()}: ${title}. ${body}`,
    ),
    ...sharing.sharedViewTitles.map((title) => `Shared image: ${title}`),
    ...sharing.sharedTexts.map((text) => `Shared text: ${text}`),
    ...sharing.sharedFiles.map(
      ({ name, content }) => `Shared ${name} (${content.length} characters)`,
    ),
  ];
}

export function DeviceControls({ services }: { services: FakeServices }): ReactNode {
  const events = usePolledValue(() => listDeviceEvents(services)) ?? [];
  return (
    <fieldset>
      <legend>Phone</legend>
      <label>
        <input
          type="checkbox"
          onChange={(event) => services.connectivity.setOnline(!event.target.checked)}
        />{' '}
        Airplane mode
      </label>
      {events.map((event, index) => (
        <output key={index}>{event}</output>
      ))}
    </fieldset>
  );
}
