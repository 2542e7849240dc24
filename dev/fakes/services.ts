import type {
  AppServices,
  SoundCue,
  TokenStore,
} from '@fettle/mobile/providers/services/app-services.ts';
import { ConnectivityState } from '@fettle/mobile/providers/services/connectivity-state.ts';
import type { KeyValueStore } from '@fettle/mobile/storage/key-value-store.ts';
import { FakePoseCamera } from './camera/pose-camera.ts';
import { FakeClock } from './clock.ts';
import { FakeDatePicker } from './FakeDatePicker.tsx';
import { FakeFilePicker } from './file-picker.ts';
import { FakeHealthStore } from './health-store.ts';
import { FakeNotifications } from './notifications.ts';
import { FakePasskeys } from './passkeys.ts';
import { FakeSharing } from './sharing.ts';
import { FakeSpeechRecognizer } from './speech-recognizer.ts';
import { FakeSpeechSynthesizer } from './speech-synthesizer.ts';
import { FAKE_TOKEN_KEY } from './stored-credentials.ts';

export interface FakeServices extends AppServices {
  clock: FakeClock;
  connectivity: ConnectivityState;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  filePicker: FakeFilePicker;
  healthStore: FakeHealthStore;
  speechRecognizer: FakeSpeechRecognizer;
  speechSynthesizer: FakeSpeechSynthesizer;
  poseCamera: FakePoseCamera;
  passkeys: FakePasskeys;
  playedCues: SoundCue[];
  /** The screen stays awake while this set is not empty. */
  wakeLocks: Set<symbol>;
}

function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  return {
    async readToken() {
      const [entry] = await keyValueStore.multiGet([FAKE_TOKEN_KEY]);
      return entry?.[1] ?? null;
    },
    writeToken: (token) => keyValueStore.setItem(FAKE_TOKEN_KEY, token),
    removeToken: () => keyValueStore.multiRemove([FAKE_TOKEN_KEY]),
  };
}

export function createFakeServices({
  apiUrl,
  fetch,
  keyValueStore,
}: Pick<AppServices, 'apiUrl' | 'fetch' | 'keyValueStore'>): FakeServices {
  const connectivity = new ConnectivityState();
  const speechSynthesizer = new FakeSpeechSynthesizer();
  const playedCues: SoundCue[] = [];
  const wakeLocks = new Set<symbol>();

  return {
    apiUrl,
    async fetch(url, init) {
      if (!connectivity.isOnline()) throw new TypeError('Network request failed');
      return fetch(url, init);
    },
    clock: new FakeClock(),
    generateId: () => crypto.randomUUID(),
    connectivity,
    tokenStore: createTokenStore(keyValueStore),
    keyValueStore,
    notifications: new FakeNotifications(),
    sharing: new FakeSharing(),
    filePicker: new FakeFilePicker(),
    playedCues,
    playCue: (cue) => playedCues.push(cue),
    wakeLocks,
    keepScreenAwake() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => wakeLocks.delete(wakeLock);
    },
    DatePicker: FakeDatePicker,
    healthStore: new FakeHealthStore(),
    speechRecognizer: new FakeSpeechRecognizer(speechSynthesizer),
    speechSynthesizer,
    poseCamera: new FakePoseCamera(),
    passkeys: new FakePasskeys(),
  };
}
