import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Testing Library would include an icon's glyph in the accessible name of its button.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
