import { registerApp } from '@/Root';
import { browserAdapters } from './adapters';

declare global {
  interface Window {
    /** Set by the browser tests, which give each device its own API address. */
    previewApiUrl?: string;
  }
}

registerApp({ apiUrl: window.previewApiUrl ?? String(process.env.EXPO_PUBLIC_API_URL), adapters: browserAdapters });
