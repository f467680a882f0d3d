export const messages = {
  tax: {
    title: 'Tax summary',
    documentTitle: 'Tax summary {{year}}',
    taxYear: 'Tax year',
    estimate: 'Estimated tax at {{rate}}%',
    basis: {
      gain_zero: 'No sales in {{year}}',
      gain_one: 'On a gain of {{amount}} from 1 sale in {{year}}',
      gain_other: 'On a gain of {{amount}} from {{count}} sales in {{year}}',
      loss_one: 'A loss of {{amount}} from 1 sale in {{year}}',
      loss_other: 'A net loss of {{amount}} from {{count}} sales in {{year}}',
    },
    purchases: 'Purchases',
    sales: 'Sales',
    sale: 'Sale',
    proceeds: 'Proceeds',
    costBasis: 'Cost of what you sold',
    gain: 'Gain',
    loss: 'Loss',
    gainOrLoss: 'Gain or loss',
    feesIncluded: 'fees included',
    noSales: {
      title: 'Nothing sold, nothing to tax',
      message: 'When you record a sale, it appears here with its calculation.',
    },
    proof: {
      numbered: 'Document {{number}}',
      document: 'Document attached',
      none: 'No proof of cost',
    },
    withoutProof: {
      title_one: '1 sale has no proof of cost',
      title_other: '{{count}} sales have no proof of cost',
      message_one: 'Without it, its whole proceeds are taxed and the estimate is {{amount}}.',
      message_other: 'Without it, their whole proceeds are taxed and the estimate is {{amount}}.',
      estimate: 'Estimate without proof of cost',
      action: 'Add the document',
    },
    calculation: {
      proceeds: 'Sold on {{date}}',
      cost: 'Cost: {{quantity}}\u00a0×\u00a0{{unitCost}}',
      costWithFees: 'Cost with fees: {{quantity}}\u00a0×\u00a0{{unitCost}}',
      unknownCost: 'This item has no stated value, so its cost counts as zero. Edit it to add one.',
    },
    saleEffect: {
      increase: 'Adds {{amount}} of estimated tax',
      decrease: 'Lowers the estimated tax by {{amount}}',
      unchanged: 'Adds no estimated tax',
      total: 'With this sale, the estimate for {{year}} is {{amount}}.',
    },
    export: {
      action: 'Export for your accountant',
      fileName: 'zecchino-tax-{{year}}.{{extension}}',
      pdf: { title: 'PDF', subtitle: 'Ready to print or send' },
      csv: { title: 'Spreadsheet', subtitle: 'A CSV file that opens in Excel' },
    },
    columns: {
      operation: 'Transaction',
      date: 'Date',
      item: 'Item',
      quantity: 'Quantity',
      proceedsEur: 'Proceeds (EUR)',
      costEur: 'Cost (EUR)',
      gainEur: 'Gain or loss (EUR)',
      acquiredOn: 'Acquired on',
      origin: 'Origin',
      proof: 'Proof of cost',
      seller: 'Seller',
      buyer: 'Buyer',
    },
    assumptions: {
      title: 'Assumptions',
      formula: {
        title: 'The estimate',
        text: 'Each sale’s gain is its proceeds less the cost of the pieces sold, purchase fees included. Losses offset gains in the same year, and {{rate}}% applies to what is left.',
      },
      matching: {
        title: 'Which pieces were sold',
        text: 'The estimate uses the cost of the item on which each sale was recorded. Italian law treats the pieces bought last as sold first (LIFO), which can change the gain.',
      },
      proof: {
        title: 'Proof of cost',
        text: 'Without it, the whole proceeds count as gain. The estimate counts an attached document or an invoice number as proof.',
      },
      gift: {
        title: 'Gifts',
        text: 'By law a gift takes the cost that the donor paid. The estimate uses the value entered, or zero if it is blank.',
      },
      inheritance: {
        title: 'Inheritances',
        text: 'By law the cost is the value declared for inheritance tax. The estimate uses the value entered, or zero if it is blank.',
      },
      losses: {
        title: 'Earlier losses',
        text: 'A declared net loss carries forward for four years. The estimate does not deduct it.',
      },
    },
    legalSource:
      'Italian income tax code (TUIR), articles 67 and 68 as in force in October 2026, renumbered 76 and 77 from 2027.',
    disclaimer: 'An estimate, not financial or tax advice.',
  },
};

export const errors = {};
