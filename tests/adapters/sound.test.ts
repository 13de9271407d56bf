import { setAudioModeAsync } from 'expo-audio';

import { sound } from '@/adapters/sound';

const mockPlayer = { loop: false, play: jest.fn(), pause: jest.fn(), remove: jest.fn() };

jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));
jest.mock('@/assets/sounds/new_order.wav', () => 1);

beforeEach(() => jest.clearAllMocks());

test('the chime loops, even in silent mode', () => {
  sound.startChime();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('stopping the chime pauses and removes its player', () => {
  const stopChime = sound.startChime();

  stopChime();

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
  expect(mockPlayer.remove).toHaveBeenCalledTimes(1);
});
