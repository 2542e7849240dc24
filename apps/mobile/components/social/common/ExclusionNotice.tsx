import type { ReactNode } from 'react';
import { Notice } from '../../ui/index.ts';

/** Says why the member is not offered a test. Renders nothing if `exclusion` is `null`. */
export function ExclusionNotice({ exclusion }: { exclusion: string | null }): ReactNode {
  if (exclusion === null) return null;
  return <Notice icon="lock-closed" message={`${exclusion} Only you can see this.`} />;
}
