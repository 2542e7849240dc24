import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../providers/services/app-services.ts';
import { validateApiUrl } from './api-url.ts';
import { createClock } from './clock.ts';
import { createConnectivity } from './connectivity.ts';
import { createCuePlayer } from './cues.ts';
import { DatePicker } from './DatePicker.tsx';
import { filePicker } from './file-picker.ts';
import { createHealthStore } from './health/health-store.ts';
import { keepScreenAwake } from './keep-awake.ts';
import { createNotifications } from './notifications.ts';
import { createPasskeys } from './passkeys.ts';
import { createPoseCamera } from './camera/pose-camera.ts';
import { createSharing } from './sharing.ts';
import { createSpeechRecognizer } from './speech-recognizer.ts';
import { speechSynthesizer } from './speech-synthesizer.ts';
import { tokenStore } from './token-store.ts';

export function createDeviceServices(): AppServices {
  return {
    apiUrl: validateApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
    fetch,
    clock: createClock(),
    generateId: randomUUID,
    connectivity: createConnectivity(),
    tokenStore,
    keyValueStore: AsyncStorage,
    notifications: createNotifications(),
    sharing: createSharing(),
    filePicker,
    playCue: createCuePlayer(),
    keepScreenAwake,
    DatePicker,
    healthStore: createHealthStore(),
    speechRecognizer: createSpeechRecognizer(),
    speechSynthesizer,
    poseCamera: createPoseCamera(),
    passkeys: createPasskeys(),
  };
}
