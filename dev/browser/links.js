import { createFakeIncomingLinks } from '../fakeIncomingLinks';
import { showDialog } from './dialogs';

function showExternalLink(message) {
  return showDialog({ title: 'Opens outside Dotglow', message, buttons: [{ label: 'Close' }] });
}

/** The page's fragment is the launch link, as in http://localhost:8081/#dotglow://stopwatch. */
export function createBrowserLinks() {
  return {
    ...createFakeIncomingLinks(window.location.hash.slice(1)),
    openSettings: () => showExternalLink('The system settings for Dotglow'),
    openUrl: showExternalLink
  };
}
