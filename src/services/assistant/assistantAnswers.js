/*
 * An answer is `{ source, kind, text, article, relatedArticles, videoId }`.
 * `source` is 'model', or why the manual answered instead: 'offline', 'notConfigured',
 * 'quotaExceeded' or 'failed'. `kind` is 'answer', 'advice' or 'notInManual'; only an 'answer' has
 * the remaining fields.
 */
import { MAX_HISTORY_LENGTH } from '../../../core/manual/chatLimits.js';
import { getArticle } from '../../../core/manual/manual.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { selectLanguage } from '../../store/preferencesSlice.js';

const MAX_RELATED_ARTICLE_COUNT = 2;

async function requestModelAnswer({ store, backend }, request) {
  if (!selectIsOnline(store.getState())) {
    return { source: 'offline' };
  }
  try {
    const response = await backend.callFunction('askAssistant', request);
    return { ...response, source: response.answer ? 'model' : 'notConfigured' };
  } catch (error) {
    return { source: error.code === 'quotaExceeded' ? 'quotaExceeded' : 'failed' };
  }
}

async function findManualAnswer(language, question) {
  const { searchManual } = await import('../../../core/manual/searchManual.js');
  const [article, ...otherArticles] = searchManual(language, question);
  if (!article) {
    return { kind: 'notInManual' };
  }
  const relatedArticles = otherArticles.slice(0, MAX_RELATED_ARTICLE_COUNT);
  return { kind: 'answer', text: article.body, article, relatedArticles };
}

function convertModelAnswer(language, { kind, text, articleId }) {
  return { kind, text, article: articleId && getArticle(language, articleId), relatedArticles: [] };
}

/** Sends only the language, `question` and the latest of the earlier `exchanges`. */
export async function getAssistantAnswer(services, { question, exchanges }) {
  const language = selectLanguage(services.store.getState());
  const history = exchanges
    .filter(({ answer }) => answer.kind === 'answer')
    .slice(-MAX_HISTORY_LENGTH)
    .map((exchange) => ({ question: exchange.question, answerText: exchange.answer.text }));

  const response = await requestModelAnswer(services, { language, question, history });
  const answer = response.answer
    ? convertModelAnswer(language, response.answer)
    : await findManualAnswer(language, question);
  const videoId = response.videoIdsByArticleId?.[answer.article?.id] ?? null;
  return { ...answer, source: response.source, videoId };
}
