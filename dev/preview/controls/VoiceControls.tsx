import type { ReactNode } from 'react';
import type { FakeServices } from '../../fakes/services.ts';

export function VoiceControls(_props: { services: FakeServices }): ReactNode {
  return null;
}
