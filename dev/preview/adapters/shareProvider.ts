import type { ShareProvider } from '@/adapters/types';

export const shareProvider: ShareProvider = {
  async shareText(text) {
    window.prompt('On a phone this opens the share sheet with:', text);
  },
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  deleteSharedFiles: async () => undefined,
};
