export const messages = {
  alerts: {
    title: 'Avvisi',
    priceAlerts: 'Avvisi di prezzo',
    allPhones: 'Su tutti i tuoi telefoni',
    newAlert: 'Nuovo avviso',
    rearm: 'Riattiva',
    offline: 'Sei offline. Gli avvisi restano attivi; connettiti per modificarli.',
    permission: {
      denied: 'Le notifiche sono disattivate su questo telefono.',
      undetermined: 'Consenti le notifiche per ricevere gli avvisi anche ad app chiusa.',
      unavailable:
        'Le notifiche push al momento non sono disponibili. Per leggere gli avvisi tocca la campanella nel Riepilogo.',
      turnOn: 'Attiva',
    },
    empty: {
      title: 'Al prezzo ci pensa Zecchino',
      message:
        'Scegli un prezzo per oro, argento, platino o palladio: ti avvisiamo quando viene raggiunto.',
    },
    paused: {
      message: 'I tuoi avvisi di prezzo sono in pausa. Ripartono con Premium.',
      action: 'Riprendi',
    },
    status: {
      distance: '{{distance}} dalla soglia',
      near: 'A meno dello {{distance}} dalla soglia',
      past: {
        above: 'Già sopra · scatta se scende e risale',
        below: 'Già sotto · scatta se sale e riscende',
      },
      fired: {
        today: 'Scattato oggi, {{time}}',
        yesterday: 'Scattato ieri, {{time}}',
        earlier: 'Scattato: {{time}}',
      },
      disabled: 'Disattivato',
      paused: 'In pausa',
      noPrice: 'In attesa di un prezzo',
    },
    deletion: { title: 'Eliminare questo avviso?', done: 'Avviso eliminato' },
    profitNotice: { title: 'Oggetti in guadagno', subtitle: 'Avviso sempre gratuito' },
    quietHours: {
      title: 'Ore di silenzio',
      off: 'Rimanda le notifiche al mattino',
      on: 'Un’unica notifica alle {{time}}',
      onInOtherZone: 'Un’unica notifica alle {{time}} (fuso {{zone}})',
      from: 'Dalle',
      to: 'Alle',
    },
  },
  alertEditor: {
    editTitle: 'Modifica avviso',
    direction: 'Avvisami quando il prezzo',
    directions: { above: 'Sale sopra', below: 'Scende sotto' },
    threshold: 'Soglia',
    thresholdLegend: 'Soglia',
    unit: 'Unità',
    units: {
      eur_g: { symbol: '€/g', name: 'Euro al grammo' },
      usd_oz: { symbol: '$/oz', name: 'Dollari USA all’oncia troy' },
    },
    distance: '{{distance}} rispetto al prezzo attuale',
    breakEven: 'Il mio pareggio · {{price}}',
    past: {
      above: 'Il prezzo è già sopra questa soglia. L’avviso aspetta che scenda e poi risalga.',
      below: 'Il prezzo è già sotto questa soglia. L’avviso aspetta che salga e poi riscenda.',
    },
    repeatNote:
      'Ti avvisiamo una volta. L’avviso si riattiva da solo se il prezzo torna indietro dell’1%.',
    noPrice: 'Puoi già salvare l’avviso: si attiva appena arriva una quotazione.',
    chartSummary: 'Nell’ultimo mese il prezzo è variato tra {{low}} e {{high}}.',
    save: 'Salva avviso',
    saved: 'Avviso salvato',
    delete: 'Elimina avviso',
  },
  notifications: {
    title: 'Notifiche',
    manage: 'Gestisci gli avvisi',
    today: 'Oggi',
    yesterday: 'Ieri',
    new: 'Nuova',
    offline: 'Sei offline. Le nuove notifiche compaiono appena torni online.',
    empty: {
      title: 'Nessuna notifica',
      message: 'Qui trovi gli avvisi di prezzo e gli oggetti che vanno in guadagno.',
      action: 'Imposta gli avvisi',
    },
  },
};

export const errors = {
  alertLimitReached:
    'Puoi avere fino a {{maxAlertCount}} avvisi. Eliminane uno per aggiungerne un altro.',
  emptyQuietWindow: 'Le ore di silenzio devono iniziare e finire in orari diversi.',
};
