import { showDialog } from './dialogs';

function showExternalLink(message) {
  return showDialog({ title: 'Opens outside Dotglow', message, buttons: [{ label: 'Close' }] });
}

export function createBrowserLinks() {
  return {
    openSettings: () => showExternalLink('The system settings for Dotglow'),
    openUrl: showExternalLink
  };
}
