import { showDialog } from './dialogs';

export const browserSharing = {
  shareText: (message) => showDialog({ title: 'Share', message, buttons: [{ label: 'Close' }] }),

  async shareFile(fileUri) {
    Object.assign(document.createElement('a'), { href: fileUri, download: '' }).click();
  }
};
