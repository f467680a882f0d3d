import { isVideoId } from '../../core/links/webLinks.js';
import { createChatClient } from '../chat/chatClient.js';

const MODEL_TIMEOUT_MS = 25_000;

/** Parses whitespace-separated `articleId=videoId` pairs, omitting those without a valid videoId. */
function parseVideoIds(settingValue = '') {
  const pairs = settingValue.split(/\s+/).map((pair) => pair.split('='));
  return Object.fromEntries(pairs.filter(([, videoId]) => isVideoId(videoId)));
}

export function createAssistantAdapters(settings) {
  return {
    assistantChatClient: createChatClient({
      baseUrl: settings.CHAT_BASE_URL,
      apiKey: settings.CHAT_API_KEY,
      model: settings.ASSISTANT_MODEL,
      timeoutMs: MODEL_TIMEOUT_MS,
    }),
    manualVideoIds: {
      en: parseVideoIds(settings.MANUAL_VIDEOS_EN),
      it: parseVideoIds(settings.MANUAL_VIDEOS_IT),
    },
  };
}
