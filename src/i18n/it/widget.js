export const messages = {
  widget: {
    title: 'Widget',
    previewLabels: { small: 'Widget piccolo: {{summary}}', medium: 'Widget medio: {{summary}}' },
    previewTitle: 'Anteprima',
    previewNote: 'Il prezzo si aggiorna circa ogni 30 minuti, anche ad app chiusa.',
    writeFailed: 'Aggiornamento del widget non riuscito: potrebbe mostrare gli importi precedenti.',
    lockedNotice: 'Il widget fa parte di Premium.',
    unlock: 'Sblocca',
    valueKindTitle: 'Valore da mostrare',
    valueKinds: { market: 'Di mercato', sale: 'Di vendita' },
    valueKindNotes: {
      market: 'Il tuo oro al prezzo attuale, come nel Riepilogo.',
      sale: 'Quanto incasseresti oggi, tolto il tuo spread di vendita.',
    },
    hideAmounts: 'Nascondi importi',
    hideAmountsNote: 'Mostra solo il prezzo dell’oro',
    hiddenEverywhereNote: 'L’occhio nel Riepilogo li nasconde anche qui',
    addTitle: 'Come aggiungerlo',
    addToHomeScreen: 'Aggiungi alla Home',
    steps: {
      ios: {
        open: 'Tieni premuto un punto vuoto della schermata Home.',
        find: 'Tocca Modifica, poi Aggiungi widget (oppure +), e cerca Zecchino.',
        add: 'Scorri per scegliere la dimensione, poi tocca Aggiungi widget.',
      },
      android: {
        open: 'Tieni premuto un punto vuoto della schermata Home.',
        find: 'Tocca Widget e cerca Zecchino.',
        add: 'Trascinalo dove vuoi. Tienilo premuto per ridimensionarlo.',
      },
    },
    otherDevicesNote:
      'Le modifiche fatte su un altro telefono arrivano al widget quando riapri Zecchino su questo.',
    labels: {
      addItem: 'Aggiungi oggetto',
      hidden: 'Importi nascosti',
      locked: 'Sblocca con Premium',
      signedOut: 'Accedi per vedere il tuo oro',
      noPrice: 'In attesa del prezzo dell’oro',
      neverOpened: 'Apri l’app per iniziare',
      chartTitle: 'Oro · 1 mese',
      asOf: 'Agg. {{text}}',
      spokenValue: { market: 'Valore di mercato {{text}}', sale: 'Valore di vendita {{text}}' },
      spokenGain: 'Guadagno {{text}}',
      spokenGramPrice: 'Oro {{text}} al grammo',
      spokenOuncePrice: '{{text}} all’oncia',
      spokenTime: 'Ultimo aggiornamento: {{text}}',
      weekdays: 'dom lun mar mer gio ven sab',
      months: 'gen feb mar apr mag giu lug ago set ott nov dic',
    },
  },
};

export const errors = {
  widgetPinRejected:
    'La schermata Home non ha accettato il widget. Aggiungilo seguendo i passaggi indicati.',
};
