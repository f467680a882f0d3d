import { ENGLISH_ARTICLES } from '../../core/manual/englishArticles.js';
import { ITALIAN_ARTICLES } from '../../core/manual/italianArticles.js';
import { ARTICLE_IDS, listArticles } from '../../core/manual/manual.js';
import englishPhrases from '../../core/manual/searchData/englishPhrases.json' with { type: 'json' };
import italianPhrases from '../../core/manual/searchData/italianPhrases.json' with { type: 'json' };
import { searchManual } from '../../core/manual/searchManual.js';
import { LANGUAGES } from '../../core/settings/settings.js';
import { splitWords } from '../../core/text/splitWords.js';
import { CATALOGS as ENGLISH_CATALOGS } from '../../src/i18n/en/index.js';
import { messages as englishMessages } from '../../src/i18n/en/tools.js';
import { CATALOGS as ITALIAN_CATALOGS } from '../../src/i18n/it/index.js';
import { messages as italianMessages } from '../../src/i18n/it/tools.js';
import * as heldOutQuestionSets from '../benchmarks/heldOutQuestions.js';

// Model-written and model-labelled. They guard against regressions; the benchmark scores the search
// on held-out questions.
const EVERYDAY_QUESTIONS = [
  ['en', 'I just bought three sovereigns, where do I put them?', 'addItem'],
  ['en', 'Why am I already in the red on something I got yesterday?', 'gain'],
  ['en', 'My grandmother left me some coins and I have no idea what they cost', 'inheritance'],
  ['en', 'Warn me if it drops under 100 euros', 'priceAlerts'],
  ['en', 'My phone keeps buzzing while I sleep', 'notifications'],
  ['en', 'How much will I owe on what I sold last year?', 'tax'],
  ['en', 'Will I lose everything if I get a new phone?', 'sync'],
  ['en', 'How do I stop being charged every month?', 'premium'],
  ['en', 'I need something on paper for my insurer', 'report'],
  ['en', 'Is now a good time to sell?', 'advice'],
  ['it', 'Ho sbagliato a scrivere il prezzo di un marengo, come lo correggo?', 'editItem'],
  ['it', 'Il mio compro oro trattiene il 5 per cento, dove lo imposto?', 'spreads'],
  ['it', 'Quanto vale un bracciale da 18 carati che pesa 12 grammi?', 'purity'],
  ['it', 'Ho già tutto in una tabella di Excel, devo riscrivere?', 'spreadsheetImport'],
  ['it', 'Posso fotografare la ricevuta invece di scrivere tutto?', 'invoiceScan'],
  ['it', 'Non ricordo più il codice per sbloccare', 'lock'],
  ['it', 'Qualcun altro può sapere quanto oro ho?', 'privacy'],
  ['it', 'C’è un negozio dalle mie parti?', 'dealers'],
  ['it', 'Nel 1998 l’ho pagata 150.000 lire', 'foreignCurrency'],
  ['it', 'Perché di domenica la quotazione è ferma?', 'prices'],
];

const SUGGESTED_QUESTIONS = Object.entries({ en: englishMessages, it: italianMessages }).flatMap(
  ([language, { assistant }]) =>
    Object.entries(assistant.suggestions).map(([articleId, question]) => [
      language,
      question,
      articleId,
    ]),
);

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

test.each([...EVERYDAY_QUESTIONS, ...SUGGESTED_QUESTIONS])(
  'in %s, "%s" finds %s first',
  (language, question, expectedArticleId) => {
    expect(searchManual(language, question)[0].id).toBe(expectedArticleId);
  },
);

test('a misspelled word still finds its article', () => {
  expect(searchManual('en', 'fingerprnt')[0].id).toBe('lock');
});

test('a synonym that no article uses finds its article', () => {
  expect(searchManual('it', 'Mi hanno scippato')[0].id).toBe('signIn');
});

test.each([
  ['en', 'Ho dimenticato la password', 'Password and two-step verification'],
  ['it', 'How do I cancel my subscription?', 'Premium e la prova gratuita'],
  ['en', 'impronta', 'PIN and fingerprint'],
])('in %s, "%s" in the other language finds "%s"', (language, question, expectedTitle) => {
  expect(searchManual(language, question)[0].title).toBe(expectedTitle);
});

test.each(LANGUAGES)('in %s, each title finds its own article first', (language) => {
  const foundIds = listArticles(language).map(({ title }) => searchManual(language, title)[0].id);

  expect(foundIds).toEqual(ARTICLE_IDS);
});

test.each([
  ['en', 'Who won the match?'],
  ['it', 'Come si fanno le lasagne?'],
  ['it', '???'],
])('in %s, the unrelated question "%s" finds nothing', (language, question) => {
  expect(searchManual(language, question)).toEqual([]);
});

test.each([
  ['English articles', ENGLISH_ARTICLES],
  ['Italian articles', ITALIAN_ARTICLES],
  ['English search phrases', englishPhrases],
  ['Italian search phrases', italianPhrases],
])('the %s have exactly the ids of the table of contents', (description, entriesById) => {
  expect(Object.keys(entriesById).sort()).toEqual([...ARTICLE_IDS].sort());
});

test.each([
  ['en', ENGLISH_CATALOGS],
  ['it', ITALIAN_CATALOGS],
])('in %s, every label that the manual quotes exists in the app', (language, catalogs) => {
  const appLabels = listStrings(catalogs);
  const quotedLabels = listArticles(language)
    .flatMap(({ body }) => [...body.matchAll(/[“«](.+?)[”»]/g)])
    .map(([, label]) => label);

  expect(quotedLabels.filter((label) => !appLabels.includes(label))).toEqual([]);
});

test('no held-out question is indexed', () => {
  const normalizeQuestion = (question) => splitWords(question).join(' ');
  const indexedQuestions = [englishPhrases, italianPhrases]
    .flatMap(Object.values)
    .flatMap(({ questions }) => questions.map(normalizeQuestion));

  const leakedQuestions = Object.values(heldOutQuestionSets)
    .flat()
    .filter(([, question]) => indexedQuestions.includes(normalizeQuestion(question)));

  expect(leakedQuestions).toEqual([]);
});
