import { execFileSync } from 'node:child_process';

export const PREVIEW_DIRECTORY = 'dev/dist';

export default function buildPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}
