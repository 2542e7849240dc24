import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { ensureDatabase } from './server/databases.ts';
import {
  API_PORT,
  DATABASE_NAME,
  DEMO_MEMBER_EMAIL,
  DEMO_TRAINER_EMAIL,
  METRO_PORT,
  PREVIEW_PORT,
} from './settings.ts';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find((entry) => entry.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

await ensureDatabase(DATABASE_NAME).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
const lanAddress = getLanAddress();

console.log(`
  Browser preview    http://localhost:${PREVIEW_PORT}
  Metro for a phone  http://${lanAddress}:${METRO_PORT}
  API                http://${lanAddress}:${API_PORT}
  Demo accounts      ${DEMO_MEMBER_EMAIL}, ${DEMO_TRAINER_EMAIL} (codes are printed here)
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'node --watch dev/server/main.ts' },
    {
      name: 'phone',
      cwd: 'apps/mobile',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}`, EXPO_OFFLINE: '1' },
    },
    {
      name: 'preview',
      cwd: 'dev',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_PREVIEW_API_URL: `http://localhost:${API_PORT}`, EXPO_OFFLINE: '1' },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));
