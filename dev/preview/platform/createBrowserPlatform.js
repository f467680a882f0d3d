import { createBrowserFileTransfer } from './browserFiles.js';
import { createPreviewPlatform } from './createPreviewPlatform.js';
import { loadPersistentMap } from './persistentMap.js';

/** The preview platform with storage that survives a reload, following the browser's own state. */
export async function createBrowserPlatform() {
  const [files, values, secrets] = await Promise.all(
    ['files', 'values', 'secrets'].map(loadPersistentMap),
  );
  const scenario = { isInteractive: true, language: navigator.language.slice(0, 2) };
  const platform = createPreviewPlatform(scenario, { files, values, secrets });

  window.addEventListener('online', () => platform.network.setOnline(true));
  window.addEventListener('offline', () => platform.network.setOnline(false));
  document.addEventListener('visibilitychange', () => {
    platform.appState.setStatus(document.hidden ? 'background' : 'active');
  });

  return {
    ...platform,
    ...createBrowserFileTransfer(platform.fileSystem),
    links: { ...platform.links, openUrl: async (url) => window.open(url, '_blank', 'noopener') },
  };
}
