import { screen } from '@testing-library/react-native';
import { getArticle } from '../../core/manual/manual.js';
import { ROUTES_BY_ARTICLE_ID } from '../../src/navigation/manualRoutes.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { buildItem } from '../support/builders.js';
import { fillField, pressButton } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const QUESTION = 'I sold two of my coins. What now?';
const ANSWER = { kind: 'answer', articleId: 'purity', text: 'Open Purity and type the weight.' };

function buildResponse(answer, videoIdsByArticleId = {}) {
  return { result: { answer, videoIdsByArticleId } };
}

function renderAssistant(askAssistant, scenario = {}) {
  return renderApp({ route: { name: 'Assistant' }, functions: { askAssistant }, ...scenario });
}

async function sendQuestion(question) {
  await fillField('Your question', question);
  await pressButton('Send');
}

function getLastRequest(backend) {
  return backend.calls.findLast(({ name }) => name === 'askAssistant').data;
}

describe('with a model', () => {
  test('a suggested question gets an answer labelled as AI', async () => {
    await renderAssistant(buildResponse(ANSWER));

    await pressButton(QUESTION);

    expect(screen.getByText(ANSWER.text)).toBeVisible();
    expect(screen.getByText('AI answer, based on the manual')).toBeVisible();
  });

  test('the request holds the chat and no holdings', async () => {
    const { backend } = await renderAssistant(buildResponse(ANSWER), { items: [buildItem()] });
    await sendQuestion('First?');

    await sendQuestion(' Second? ');

    expect(getLastRequest(backend)).toEqual({
      language: 'en',
      question: 'Second?',
      history: [{ question: 'First?', answerText: ANSWER.text }],
    });
  });

  test("an answer's button opens its screen", async () => {
    await renderAssistant(buildResponse(ANSWER));
    await pressButton(QUESTION);

    await pressButton('Open the calculator');

    expect(getCurrentRoute().name).toBe('PurityCalculator');
  });

  test('an answer offers the video of its article', async () => {
    await renderAssistant(buildResponse(ANSWER, { purity: 'sample-0001', tax: 'sample-0002' }));
    await pressButton(QUESTION);

    await pressButton(/^Watch the video/);

    expect(screen.getByText('Video sample-0001')).toBeVisible();
  });

  test('an article without a video gets no video card', async () => {
    await renderAssistant(buildResponse(ANSWER, { tax: 'sample-0002' }));

    await pressButton(QUESTION);

    expect(screen.queryByText('Watch the video')).toBeNull();
  });

  test('a request for advice is declined', async () => {
    await renderAssistant(buildResponse({ kind: 'advice', articleId: null, text: null }));

    await sendQuestion('Should I sell?');

    expect(screen.getByText(/I can’t give financial or tax advice/)).toBeVisible();
  });

  test('a second question waits for the first answer', async () => {
    await renderAssistant({ isPending: true });
    await sendQuestion('First?');

    await fillField('Your question', 'Second?');

    expect(screen.getByRole('progressbar', { name: 'Looking for the answer' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('without an answer from a model', () => {
  test.each([
    [
      'offline',
      buildResponse(ANSWER),
      { isOnline: false },
      /^You’re offline, so this is the manual/,
    ],
    ['unconfigured', buildResponse(null), {}, /^This is the manual’s closest article/],
    ['over the quota', { errorCode: 'quotaExceeded' }, {}, /^No AI answers are left today/],
    ['failing', { errorCode: 'serviceUnavailable' }, {}, /^The AI didn’t answer/],
  ])(
    '%s, shows the closest article and says why',
    async (description, response, scenario, expectedLabel) => {
      await renderAssistant(response, scenario);

      await pressButton(QUESTION);

      expect(await screen.findByText(getArticle('en', 'recordSale').body)).toBeVisible();
      expect(screen.getByText(expectedLabel)).toBeVisible();
    },
  );

  test('links to the next closest article', async () => {
    await renderAssistant(buildResponse(null));
    await pressButton(QUESTION);

    await pressButton('Editing or deleting an item');

    expect(screen.getByText(getArticle('en', 'editItem').body)).toBeVisible();
  });

  test('answers from the Italian manual in Italian', async () => {
    await renderAssistant(buildResponse(null), { language: 'it' });

    await pressButton('Ho venduto due monete. E ora?');

    expect(await screen.findByRole('heading', { name: 'Registrare una vendita' })).toBeVisible();
  });

  test('a question that matches nothing leads to the whole manual', async () => {
    await renderAssistant(buildResponse(null));
    await sendQuestion('Lasagne?');

    await pressButton('Browse the manual');
    await pressButton('Backup and restore');

    expect(screen.getByText(getArticle('en', 'backup').body)).toBeVisible();
  });
});

test('an article of the manual opens another of its section', async () => {
  await renderApp({ route: { name: 'ManualArticle', params: { articleId: 'gain' } } });

  await pressButton('Buy and sell spreads');

  expect(screen.getByText(getArticle('en', 'spreads').body)).toBeVisible();
});

test('every route that the manual opens exists and has a button label', async () => {
  const { i18n } = await renderApp();
  const { routeNames } = navigationRef.getRootState();

  const brokenRoutes = Object.values(ROUTES_BY_ARTICLE_ID).filter(
    ({ name, params }) =>
      !routeNames.includes(name) || !i18n.exists(`assistant.openRoute.${params?.tab ?? name}`),
  );

  expect(brokenRoutes).toEqual([]);
});
