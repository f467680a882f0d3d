import { ENGLISH_ARTICLES } from '../../core/manual/englishArticles.js';
import { ITALIAN_ARTICLES } from '../../core/manual/italianArticles.js';
import { ARTICLE_IDS } from '../../core/manual/manual.js';
import { searchManual } from '../../core/manual/searchManual.js';
import { messages as englishMessages } from '../../src/i18n/en/tools.js';
import { messages as italianMessages } from '../../src/i18n/it/tools.js';

// Model-written and model-labelled. The manual's keywords were tuned until these passed.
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

test.each([...EVERYDAY_QUESTIONS, ...SUGGESTED_QUESTIONS])(
  'in %s, "%s" finds %s first',
  (language, question, expectedArticleId) => {
    expect(searchManual(language, question)[0].id).toBe(expectedArticleId);
  },
);

test('a misspelled word still finds its article', () => {
  expect(searchManual('en', 'fingerprnt')[0].id).toBe('lock');
});

test.each([
  ['en', 'Who won the match?'],
  ['it', 'Come si fanno le lasagne?'],
  ['it', '???'],
])('in %s, the unrelated question "%s" finds nothing', (language, question) => {
  expect(searchManual(language, question)).toEqual([]);
});

test.each([
  ['English', ENGLISH_ARTICLES],
  ['Italian', ITALIAN_ARTICLES],
])('the %s manual has exactly the articles of the table of contents', (languageName, articles) => {
  expect(Object.keys(articles).sort()).toEqual([...ARTICLE_IDS].sort());
});
