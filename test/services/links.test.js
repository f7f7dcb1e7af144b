import * as Linking from 'expo-linking';
import links from '../../services/links';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} }))
}));

function subscribeToLinks() {
  const urls = [];
  links.subscribe((url) => urls.push(url));
  return urls;
}

beforeEach(() => {
  Linking.getLinkingURL.mockReturnValue('dotglow://stopwatch');
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
});

test('delivers the launch link and then later links', () => {
  const urls = subscribeToLinks();

  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: 'dotglow://sign/new' });

  expect(urls).toEqual(['dotglow://stopwatch', 'dotglow://sign/new']);
});

test('does not deliver the launch link again after a remount', () => {
  subscribeToLinks();

  expect(subscribeToLinks()).toEqual([]);
});
