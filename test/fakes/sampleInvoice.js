export function buildInvoiceLine(overrides = {}) {
  return {
    description: 'Sterlina oro Elisabetta II',
    isGold: true,
    quantity: 2,
    weightGrams: null,
    purity: null,
    unitPrice: 812.5,
    totalPrice: 1625,
    ...overrides,
  };
}

/** A model's response for two sovereigns, a 10 g bar and €15 of shipping. */
export function buildInvoice(overrides = {}) {
  return {
    seller: 'Banco Esempio S.r.l.',
    invoiceNumber: '214/2026',
    date: '2026-09-14',
    currency: 'EUR',
    fees: 15,
    total: 2765,
    lines: [
      buildInvoiceLine(),
      buildInvoiceLine({
        description: 'Lingotto oro 10 g',
        quantity: 1,
        weightGrams: 10,
        purity: '999,9',
        unitPrice: 1125,
        totalPrice: 1125,
      }),
    ],
    ...overrides,
  };
}

export function buildChatCompletion(content, finishReason = 'stop') {
  return {
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  };
}

/** A picked file that has a JPEG's signature and no pixels. */
export const INVOICE_PHOTO = {
  name: 'invoice.jpg',
  mimeType: 'image/jpeg',
  base64: '/9j/4AAQSkZJRgAB',
};
