import {
  MAX_ANSWER_LENGTH,
  MAX_HISTORY_LENGTH,
  MAX_QUESTION_LENGTH,
} from '../../core/manual/chatLimits.js';
import { LANGUAGES } from '../../core/settings/settings.js';
import { consumeDailyQuota, requireArgument } from '../callables/guards.js';
import { answerQuestion } from './answerQuestion.js';

const DAILY_QUESTION_LIMIT = 30;

function isText(value, maxLength) {
  return typeof value === 'string' && value.trim() !== '' && value.length <= maxLength;
}

function isExchange(exchange) {
  return (
    isText(exchange?.question, MAX_QUESTION_LENGTH) &&
    isText(exchange.answerText, MAX_ANSWER_LENGTH)
  );
}

/**
 * Returns `{ answer, videoIdsByArticleId }`; `answer` is null without a model server.
 * Only the day's question count is stored, and nothing is logged.
 */
export async function askAssistant(
  context,
  { userId, data: { language, question, history = [] } },
) {
  requireArgument(LANGUAGES.includes(language), `language must be one of ${LANGUAGES.join(', ')}`);
  requireArgument(
    isText(question, MAX_QUESTION_LENGTH),
    `question must have 1 to ${MAX_QUESTION_LENGTH} characters`,
  );
  requireArgument(
    Array.isArray(history) && history.length <= MAX_HISTORY_LENGTH && history.every(isExchange),
    `history must have at most ${MAX_HISTORY_LENGTH} entries of { question, answerText }`,
  );

  const { assistantChatClient, manualVideoIds } = context;
  const videoIdsByArticleId = manualVideoIds[language];
  if (!assistantChatClient) {
    return { answer: null, videoIdsByArticleId };
  }
  await consumeDailyQuota(context, {
    userId,
    quotaName: 'assistant',
    dailyLimit: DAILY_QUESTION_LIMIT,
  });
  const answer = await answerQuestion(assistantChatClient, { language, question, history });
  return { answer, videoIdsByArticleId };
}
