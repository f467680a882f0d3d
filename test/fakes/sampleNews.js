// Invented entries for development and tests. Every title and source says that it is a sample.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';

const SAMPLE_LABELS = {
  en: { prefix: 'Sample', articleSource: 'Sample news', videoSource: 'Sample channel' },
  it: { prefix: 'Esempio', articleSource: 'Fonte di esempio', videoSource: 'Canale di esempio' },
};

const SAMPLES = [
  {
    ageMs: 25 * MINUTE_MS,
    en: 'Why central banks keep gold in their reserves',
    it: 'Perché le banche centrali tengono oro nelle riserve',
  },
  {
    ageMs: 3 * HOUR_MS,
    videoId: 'sample-0001',
    en: 'How a sovereign is struck',
    it: 'Come si conia una sterlina',
  },
  {
    ageMs: 7 * HOUR_MS,
    en: 'Spot price, premium and spread: three terms that appear on every dealer’s price list',
    it: 'Prezzo spot, premio e spread: tre termini che compaiono nel listino di ogni rivenditore',
  },
  { ageMs: 2 * DAY_MS, en: 'A short history of the marengo', it: 'Breve storia del marengo' },
  {
    ageMs: 20 * DAY_MS,
    videoId: 'sample-0002',
    en: 'Inside a gold refinery',
    it: 'Dentro una raffineria d’oro',
  },
  { ageMs: null, en: 'Reading a hallmark', it: 'Come leggere un punzone' },
];

export function buildSampleNews(language, nowMs) {
  const { prefix, articleSource, videoSource } = SAMPLE_LABELS[language];
  return SAMPLES.map(({ ageMs, videoId = null, ...titles }, index) => ({
    title: `${prefix}: ${titles[language]}`,
    source: videoId ? videoSource : articleSource,
    url: `https://example.com/sample/${index + 1}`,
    imageUrl: null,
    videoId,
    publishedAt: ageMs && nowMs - ageMs,
  }));
}
