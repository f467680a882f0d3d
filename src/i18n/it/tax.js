export const messages = {
  tax: {
    title: 'Riepilogo fiscale',
    documentTitle: 'Riepilogo fiscale {{year}}',
    taxYear: 'Anno d’imposta',
    estimate: 'Imposta sostitutiva stimata ({{rate}}%)',
    basis: {
      gain_zero: 'Nessuna vendita nel {{year}}',
      gain_one: '1 vendita nel {{year}}: plusvalenza di {{amount}}',
      gain_other: '{{count}} vendite nel {{year}}: plusvalenza di {{amount}}',
      loss_one: '1 vendita nel {{year}}: minusvalenza di {{amount}}',
      loss_other: '{{count}} vendite nel {{year}}: minusvalenza netta di {{amount}}',
    },
    purchases: 'Acquisti',
    sales: 'Vendite',
    sale: 'Vendita',
    proceeds: 'Corrispettivo',
    costBasis: 'Costo dei pezzi venduti',
    gain: 'Plusvalenza',
    loss: 'Minusvalenza',
    gainOrLoss: 'Plus/minusv.',
    feesIncluded: 'spese incluse',
    noSales: {
      title: 'Nessuna vendita, nessuna imposta',
      message: 'Quando registri una vendita, la trovi qui con il suo calcolo.',
    },
    proof: {
      numbered: 'Documento {{number}}',
      document: 'Documento allegato',
      none: 'Costo non documentato',
    },
    withoutProof: {
      title_one: '1 vendita senza prova del costo',
      title_other: '{{count}} vendite senza prova del costo',
      message_one: 'Si tassa l’intero corrispettivo e la stima diventa {{amount}}.',
      message_other: 'Si tassa il loro intero corrispettivo e la stima diventa {{amount}}.',
      estimate: 'Stima senza prova del costo',
      action: 'Allega\u00a0il\u00a0documento',
    },
    calculation: {
      proceeds: 'Vendita: {{date}}',
      cost: 'Costo: {{quantity}}\u00a0×\u00a0{{unitCost}}',
      costWithFees: 'Costo con le spese: {{quantity}}\u00a0×\u00a0{{unitCost}}',
      unknownCost:
        'Per questo oggetto manca il valore, quindi il costo vale zero. Modificalo per indicarlo.',
    },
    saleEffect: {
      increase: 'L’imposta stimata sale di {{amount}}',
      decrease: 'L’imposta stimata scende di {{amount}}',
      unchanged: 'L’imposta stimata non cambia',
      total: 'Stima {{year}} con questa vendita: {{amount}}.',
    },
    export: {
      action: 'Esporta per il commercialista',
      fileName: 'zecchino-riepilogo-fiscale-{{year}}.{{extension}}',
      pdf: { title: 'PDF', subtitle: 'Pronto da stampare o inviare' },
      csv: { title: 'Foglio di calcolo', subtitle: 'Un file CSV che si apre in Excel' },
    },
    columns: {
      operation: 'Operazione',
      date: 'Data',
      item: 'Oggetto',
      quantity: 'Quantità',
      proceedsEur: 'Corrispettivo (EUR)',
      costEur: 'Costo (EUR)',
      gainEur: 'Plus/minusvalenza (EUR)',
      acquiredOn: 'Data di acquisizione',
      origin: 'Provenienza',
      proof: 'Prova del costo',
      seller: 'Venditore',
      buyer: 'Acquirente',
    },
    assumptions: {
      title: 'Criteri di calcolo',
      formula: {
        title: 'La stima',
        text: 'La plusvalenza è il guadagno di una vendita: il corrispettivo incassato meno il costo dei pezzi venduti, spese di acquisto comprese. Le perdite (minusvalenze) compensano le plusvalenze dello stesso anno e su quanto resta si applica l’imposta sostitutiva del {{rate}}%.',
      },
      matching: {
        title: 'Pezzi venduti',
        text: 'La stima usa il costo dell’oggetto su cui è registrata la vendita. Per legge si considerano venduti per primi i pezzi acquistati per ultimi (LIFO), quindi il risultato può essere diverso.',
      },
      proof: {
        title: 'Prova del costo',
        text: 'Se manca, l’intero corrispettivo è plusvalenza. Ai fini della stima basta un documento allegato o un numero di fattura.',
      },
      gift: {
        title: 'Donazioni',
        text: 'Per legge vale il costo sostenuto dal donante. La stima usa il valore inserito, o zero se manca.',
      },
      inheritance: {
        title: 'Eredità',
        text: 'Per legge vale il valore dichiarato per l’imposta di successione. La stima usa il valore inserito, o zero se manca.',
      },
      losses: {
        title: 'Minusvalenze pregresse',
        text: 'Una minusvalenza netta indicata in dichiarazione si riporta nei quattro anni successivi. La stima non la sottrae.',
      },
    },
    legalSource:
      'Testo unico delle imposte sui redditi (TUIR), articoli 67 e 68 in vigore a ottobre 2026, rinumerati 76 e 77 dal 2027.',
    disclaimer: 'Non è una consulenza finanziaria o fiscale.',
  },
};

export const errors = {};
