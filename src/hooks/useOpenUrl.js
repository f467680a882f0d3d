import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/** Returns a function that opens a URL in another app, or shows a toast if none handles it. */
export function useOpenUrl() {
  const { links } = useServices();
  const { showError } = useToast();
  return (url) => links.openUrl(url).catch(() => showError('linkNotOpened'));
}
