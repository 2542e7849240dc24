import type { ReactNode } from 'react';
import { ConfirmDialog } from '../ui/index.ts';

const MESSAGE = [
  'AI help can choose your exercises and work out commands that the coach doesn’t know.',
  'It receives your goal, schedule, equipment and recent sets, or the words of that command. It never gets your name, medications, health data or any audio.',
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
