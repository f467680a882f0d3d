import { useState } from 'react';
import { getAssistantAnswer } from '../services/assistant/assistantAnswers.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServiceAction } from './useServices.js';

/** The chat, held in memory only. An exchange is `{ question, answer }`; a pending `answer` is null. */
export function useAssistant() {
  const getAnswer = useServiceAction(getAssistantAnswer);
  const [exchanges, setExchanges] = useState([]);

  const { run: askQuestion, isRunning: isWaiting } = useAsyncAction(async (question) => {
    setExchanges([...exchanges, { question, answer: null }]);
    const answer = await getAnswer({ question, exchanges });
    setExchanges([...exchanges, { question, answer }]);
  });

  return { exchanges, isWaiting, askQuestion };
}
