export const messages = {
  tax: {
    title: 'Riepilogo fiscale',
    documentTitle: 'Riepilogo fiscale {{year}}',
    taxYear: 'Anno d’imposta',
    estimate: 'Imposta stimata al {{rate}}%',
    basis: {
      gain_zero: 'Nessuna vendita nel {{year}}',
      gain_one: 'Su un guadagno di {{amount}} da 1 vendita nel {{year}}',
      gain_other: 'Su un guadagno di {{amount}} da {{count}} vendite nel {{year}}',
      loss_one: 'Una perdita di {{amount}} da 1 vendita nel {{year}}',
      loss_other: 'Una perdita netta di {{amount}} da {{count}} vendite nel {{year}}',
    },
    purchases: 'Acquisti',
    sales: 'Vendite',
    sale: 'Vendita',
    proceeds: 'Incasso',
    costBasis: 'Costo del venduto',
    gain: 'Guadagno',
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
      message_one: 'Senza un documento si tassa l’intero incasso e la stima è di {{amount}}.',
      message_other: 'Senza documenti si tassano gli interi incassi e la stima è di {{amount}}.',
      estimate: 'Stima senza prova del costo',
      action: 'Allega il documento',
    },
    calculation: {
      proceeds: 'Vendita, {{date}}',
      cost: 'Costo: {{quantity}} × {{unitCost}}',
      costWithFees: 'Costo con le spese: {{quantity}} × {{unitCost}}',
      unknownCost:
        'Per questo oggetto manca il valore, quindi il costo vale zero. Modificalo per indicarlo.',
    },
    saleEffect: {
      increase: 'Aggiunge {{amount}} di imposta stimata',
      decrease: 'Riduce l’imposta stimata di {{amount}}',
      unchanged: 'Non aggiunge imposta stimata',
      total: 'Con questa vendita la stima per il {{year}} è di {{amount}}.',
    },
    export: {
      action: 'Esporta per il commercialista',
      fileName: 'zecchino-fisco-{{year}}.{{extension}}',
      pdf: { title: 'PDF', subtitle: 'Pronto da stampare o inviare' },
      csv: { title: 'Foglio di calcolo', subtitle: 'Un file CSV che si apre in Excel' },
    },
    columns: {
      operation: 'Operazione',
      date: 'Data',
      item: 'Oggetto',
      quantity: 'Quantità',
      proceedsEur: 'Incasso (EUR)',
      costEur: 'Costo (EUR)',
      gainEur: 'Guadagno (EUR)',
      acquiredOn: 'Data di acquisizione',
      origin: 'Provenienza',
      proof: 'Prova del costo',
      seller: 'Venditore',
      buyer: 'Acquirente',
    },
    assumptions: {
      title: 'Ipotesi di calcolo',
      formula: {
        title: 'La stima',
        text: 'Il guadagno (plusvalenza) di ogni vendita è l’incasso meno il costo dei pezzi venduti, spese di acquisto comprese. Le perdite compensano i guadagni dello stesso anno e su quanto resta si applica l’imposta sostitutiva del {{rate}}%.',
      },
      matching: {
        title: 'Quali pezzi hai venduto',
        text: 'Zecchino usa il costo dell’oggetto che hai scelto. Per la legge si considerano venduti per primi i pezzi comprati per ultimi (LIFO), e il guadagno può cambiare.',
      },
      proof: {
        title: 'Prova del costo',
        text: 'Se manca, l’intero incasso conta come guadagno. Zecchino considera una prova un documento allegato o un numero di fattura.',
      },
      gift: {
        title: 'Donazioni',
        text: 'Per legge vale il costo sostenuto dal donante. La stima usa il valore che hai indicato, o zero se manca.',
      },
      inheritance: {
        title: 'Eredità',
        text: 'Per legge vale il valore dichiarato per l’imposta di successione. La stima usa il valore che hai indicato, o zero se manca.',
      },
      losses: {
        title: 'Perdite precedenti',
        text: 'Una perdita netta (minusvalenza) dichiarata si riporta per quattro anni. La stima non la sottrae.',
      },
    },
    legalSource:
      'Testo unico delle imposte sui redditi (TUIR), articoli 67 e 68 in vigore a ottobre 2026, rinumerati 76 e 77 dal 2027.',
    disclaimer: 'Stima, non consulenza finanziaria o fiscale.',
  },
};

export const errors = {};
