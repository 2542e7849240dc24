import type { ReactNode } from 'react';
import { ConfirmDialog } from '../ui/index.ts';

const MESSAGE = [
  'AI help can choose your exercises and work out commands that the coach doesn’t know.',
  'It gets your goal, schedule, equipment and recent sets, but never your account details, saved health information or any audio.',
  'An unknown command is sent word for word. We hold back ones that plainly mention health, but can miss some, so leave out anything private.',
  'Fettle works fully without it. You can change this in Settings.',
].join('\n\n');

interface AiHelpNoticeProps {
  onAccept: () => unknown;
  onClose: () => void;
}

export function AiHelpNotice({ onAccept, onClose }: AiHelpNoticeProps): ReactNode {
  return (
    <ConfirmDialog
      title="Use AI help?"
      message={MESSAGE}
      confirmLabel="Turn on AI help"
      cancelLabel="No thanks"
      onConfirm={onAccept}
      onClose={onClose}
    />
  );
}
