// Completes jest-expo's native modules. Import it first: libraries read them when they are loaded.
import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

Object.assign(globalThis.expo.modules, {
  ExpoAudio: {
    AudioPlayer: jest.fn(),
    AudioRecorder: jest.fn(),
    AudioPlaylist: jest.fn(),
    setAudioModeAsync: jest.fn(),
  },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoSpeechRecognition: {},
  ReactNativePasskeys: { isSupported: () => true },
});

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
