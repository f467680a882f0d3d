import { launchChromium } from '../../scripts/launchChromium.js';

function drawPaper(title, lines) {
  return `<body style="margin:0;padding:56px;background:#f7f3e8;font:17px/2.1 serif;color:#333">
    <h1 style="border-bottom:2px solid;font-size:30px">${title}</h1>${lines.join('<br>')}`;
}

function drawMetal(text, shape, background) {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <div style="${shape};display:grid;place-items:center;font:bold 84px serif;color:#8a6410;
      background:linear-gradient(135deg,#fbeaa8,#d9b141,#a87a0c);outline:3px dotted #8a6410;
      outline-offset:-20px;box-shadow:14px 22px 40px #0009">${text}</div>`;
}

const PAGES = {
  invoice: drawPaper('Banco Aureo', [
    'Fattura n. 871/2022 dell’11/10/2022',
    '1 × Lingotto 50 g, oro 999,9 — 2.790,00 €',
    'Operazione esente IVA',
    '<b>Totale 2.790,00 €</b>',
  ]),
  deed: drawPaper('Dichiarazione di successione', [
    'Altri beni',
    '30 monete d’oro da 20 lire',
    'Valore dichiarato',
  ]),
  coin: drawMetal(
    '1 oz',
    'width:360px;height:360px;border-radius:50%',
    'radial-gradient(#6b2230,#2c0c13)',
  ),
  bar: drawMetal(
    '10 g',
    'width:230px;height:380px;border-radius:34px',
    'radial-gradient(#35544a,#12211c)',
  ),
};

/** Resolves to base64 JPEG pictures, by name, that stand in for a user's photos and scans. */
export async function renderDocumentImages() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 600, height: 800 } });
  const images = {};
  for (const [name, html] of Object.entries(PAGES)) {
    await page.setContent(html);
    images[name] = (await page.screenshot({ type: 'jpeg' })).toString('base64');
  }
  await browser.close();
  return images;
}
