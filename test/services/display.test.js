import display from '../../services/display';

const mockSystemBrightness = 0.3;
let mockBrightness;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockBrightness,
  async setBrightnessAsync(brightness) {
    mockBrightness = brightness;
  },
  async restoreSystemBrightnessAsync() {
    if (process.env.EXPO_OS === 'android') mockBrightness = mockSystemBrightness;
  }
}));

beforeEach(() => {
  mockBrightness = mockSystemBrightness;
});

test('maximizes the brightness', async () => {
  await display.maximizeBrightness();

  expect(mockBrightness).toBe(1);
});

test('restores the brightness after an immediate exit', async () => {
  await Promise.all([display.maximizeBrightness(), display.restoreBrightness()]);

  expect(mockBrightness).toBe(0.3);
});
