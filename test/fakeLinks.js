import { createFakeIncomingLinks } from '../dev/fakeIncomingLinks';

export function createFakeLinks(launchUrl) {
  return {
    ...createFakeIncomingLinks(launchUrl),
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {})
  };
}
