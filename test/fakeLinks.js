export function createFakeLinks() {
  return { openSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) };
}
