import { getAccountPath, getRecordPath } from '../../core/account/documentPaths.js';
import { DAY_MS, getUtcDate } from '../../core/dates/calendarDate.js';
import { getArticle } from '../../core/manual/manual.js';
import { createAssistantAdapters } from '../../functions/assistant/adapters.js';
import { answerQuestion } from '../../functions/assistant/answerQuestion.js';
import { createChatClient } from '../../functions/chat/chatClient.js';
import { NOW_MS, buildItem } from '../support/builders.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { setUpTestServer } from '../support/serverHooks.js';

const REQUEST = { language: 'it', question: 'Come registro una vendita?', history: [] };
const ANSWER = { kind: 'answer', articleId: 'recordSale', text: 'Tocca Registra vendita.' };

let modelServer;
let modelResponse;

function buildCompletion(answer, finishReason = 'stop') {
  const message = { content: JSON.stringify(answer) };
  return { body: { choices: [{ finish_reason: finishReason, message }] } };
}

function getSentMessages() {
  return JSON.parse(modelServer.requests[0].body).messages;
}

beforeEach(async () => {
  modelResponse = buildCompletion(ANSWER);
  modelServer = await startLoopbackServer(() => modelResponse);
});

afterEach(() => modelServer.stop());

describe('answerQuestion', () => {
  function askModel(overrides, timeoutMs = 30_000) {
    const chatClient = createChatClient({ baseUrl: modelServer.url, model: 'model', timeoutMs });
    return answerQuestion(chatClient, { ...REQUEST, ...overrides });
  }

  test("grounds the model in the manual of the user's language", async () => {
    await askModel();

    expect(getSentMessages()[0].content).toContain(getArticle('it', 'recordSale').body);
  });

  test('sends the earlier exchanges before the question', async () => {
    await askModel({ history: [{ question: 'Prima?', answerText: 'Risposta.' }] });

    expect(getSentMessages().slice(1)).toEqual([
      { role: 'user', content: 'Prima?' },
      { role: 'assistant', content: 'Risposta.' },
      { role: 'user', content: REQUEST.question },
    ]);
  });

  test("discards the model's text when the question asks for advice", async () => {
    modelResponse = buildCompletion({ kind: 'advice', articleId: null, text: 'Vendi tutto.' });

    expect(await askModel()).toEqual({ kind: 'advice', articleId: null, text: null });
  });

  test("discards the model's text when it cites no article of the manual", async () => {
    modelResponse = buildCompletion({ ...ANSWER, articleId: 'stockTips' });

    expect(await askModel()).toEqual({ kind: 'notInManual', articleId: null, text: null });
  });

  test.each([
    ['fails', { status: 500 }],
    ['is empty', { body: '' }],
    ['is truncated', buildCompletion(ANSWER, 'length')],
    ['is null', buildCompletion(null)],
    ['has an unknown kind', buildCompletion({ ...ANSWER, kind: 'poem' })],
    ['has no text', buildCompletion({ ...ANSWER, text: ' ' })],
    ['has too much text', buildCompletion({ ...ANSWER, text: 'a'.repeat(1501) })],
  ])('is unavailable when the response %s', async (description, response) => {
    modelResponse = response;

    await expect(askModel()).rejects.toMatchObject({ code: 'serviceUnavailable' });
  });

  test('is unavailable when the model never responds', async () => {
    modelResponse = null;

    await expect(askModel({}, 50)).rejects.toMatchObject({ code: 'serviceUnavailable' });
  });
});

describe('the askAssistant callable', () => {
  const server = setUpTestServer(() =>
    createAssistantAdapters({
      CHAT_BASE_URL: modelServer.url,
      ASSISTANT_MODEL: 'model',
      MANUAL_VIDEOS_IT: 'recordSale=abcdefghijk tax=short',
    }),
  );
  let user;
  let backend;

  const callAssistant = (overrides) =>
    backend.callFunction('askAssistant', { ...REQUEST, ...overrides });
  const getQuotaPath = () => getRecordPath(user.userId, 'quotas', 'assistant');

  function exhaustQuota(timeMs) {
    return server.context.firestore
      .doc(getQuotaPath())
      .set({ date: getUtcDate(timeMs), useCount: 30 });
  }

  beforeEach(async () => {
    server.context.clock.setTime(NOW_MS);
    user = await server.seedUser({ items: [buildItem({ name: 'Sterlina del nonno' })] });
    ({ backend } = await connectToServer(server, user));
  });

  test("returns the model's answer with the valid video ids of the language", async () => {
    expect(await callAssistant()).toEqual({
      answer: ANSWER,
      videoIdsByArticleId: { recordSale: 'abcdefghijk' },
    });
  });

  test('sends the model nothing about the user or their holdings', async () => {
    await callAssistant();

    const sentText = JSON.stringify(modelServer.requests);
    expect(sentText).not.toMatch(new RegExp(`Sterlina del nonno|${user.userId}|${user.email}`));
  });

  test('stores only a count of the questions', async () => {
    await callAssistant();

    const collections = await server.context.firestore
      .doc(getAccountPath(user.userId))
      .listCollections();
    expect(collections.map(({ id }) => id).sort()).toEqual([
      'itemCounter',
      'items',
      'quotas',
      'settings',
    ]);
    expect(await server.readDocument(getQuotaPath())).toEqual({ date: '2027-01-08', useCount: 1 });
  });

  test('rejects the 31st question of a day without calling the model', async () => {
    await exhaustQuota(NOW_MS);

    await expect(callAssistant()).rejects.toMatchObject({ code: 'quotaExceeded' });
    expect(modelServer.requests).toEqual([]);
  });

  test("yesterday's questions do not count", async () => {
    await exhaustQuota(NOW_MS - DAY_MS);

    expect((await callAssistant()).answer).toEqual(ANSWER);
  });

  test('has no answer without a model server', async () => {
    Object.assign(server.context, createAssistantAdapters({}));

    expect((await callAssistant()).answer).toBeNull();
  });

  test.each([
    ['an unsupported language', { language: 'fr' }],
    ['a blank question', { question: ' ' }],
    ['a question over 500 characters', { question: 'a'.repeat(501) }],
    ['a malformed history', { history: [null] }],
  ])('rejects %s', async (description, overrides) => {
    await expect(callAssistant(overrides)).rejects.toMatchObject({ code: 'invalidArgument' });
  });
});
