import type { Clock, LocalDate } from '@fettle/domain/common';
import type { ComponentRef, ComponentType } from 'react';
import type { View } from 'react-native';
import type { Fetch } from '../../api/client.ts';
import type { KeyValueStore } from '../../storage/key-value-store.ts';
import type { FilePicker } from './file-picker.ts';
import type { HealthStore } from './health-store.ts';
import type { Passkeys } from './passkeys.ts';
import type { PoseCamera } from './pose-camera.ts';
import type { SpeechRecognizer } from './speech-recognizer.ts';
import type { SpeechSynthesizer } from './speech-synthesizer.ts';

export interface Connectivity {
  isOnline: () => boolean;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: () => void) => () => void;
}

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

export interface LocalNotification {
  /** A notification replaces a scheduled one that has the same id. */
  id: string;
  title: string;
  body: string;
  deliveryTime: Date;
}

export interface Notifications {
  /** Prompts if the user has not decided. Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Always `true` on iOS. */
  hasExactAlarmPermission: () => Promise<boolean>;
  /** Opens Android's "Alarms & reminders" screen, and resolves when the user returns. */
  requestExactAlarmPermission: () => Promise<unknown>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  /** Captures `view` as a PNG and opens the share sheet. `view` needs `collapsable={false}`. */
  shareView: (view: ComponentRef<typeof View>, title: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

/** `caption` is a double vibration without a tone. */
export type SoundCue = 'tick' | 'start' | 'finish' | 'caption';

export interface DatePickerProps {
  label: string;
  value: LocalDate | null;
  /** The date that the picker shows while `value` is `null`. */
  initialDate: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  apiUrl: string;
  fetch: Fetch;
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  connectivity: Connectivity;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  notifications: Notifications;
  sharing: Sharing;
  filePicker: FilePicker;
  /** Plays a short tone and a vibration without interrupting other audio. */
  playCue: (cue: SoundCue) => void;
  /** Prevents the screen from locking until the returned function is called. */
  keepScreenAwake: () => () => void;
  DatePicker: ComponentType<DatePickerProps>;
  healthStore: HealthStore;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  poseCamera: PoseCamera;
  passkeys: Passkeys;
}
