jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('../src/audio/deviceSpeaker', () => ({ deviceSpeaker: require('./support/speaker').speaker }));
jest.mock('../src/audio/audioSession', () => ({ claimAudioSession: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
