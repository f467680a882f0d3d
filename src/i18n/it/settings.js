export const messages = {
  settings: {
    valuesSection: 'Valori',
    deviceSection: 'Su questo telefono',
    dataSection: 'I tuoi dati',
    helpSection: 'Aiuto e note legali',
    spreads: 'Spread',
    spreadsSummary: 'Vendita {{sell}} · acquisto {{buy}}',
    currency: 'Valuta',
    alerts: 'Avvisi e ore di silenzio',
    language: 'Lingua',
    theme: 'Tema',
    systemDefault: 'Di sistema',
    themes: { light: 'Chiaro', dark: 'Scuro' },
    widget: 'Widget',
    security: 'Sicurezza',
    securitySummary: 'PIN, verifica in due passaggi, password',
    sync: 'Sincronizzazione',
    backup: 'Backup e ripristino',
    importHistory: 'Storico importazioni',
    assistant: 'Aiuto',
    privacy: 'Privacy',
    terms: 'Termini',
    about: 'Informazioni su Zecchino',
    account: 'Account',
    deleteAccount: 'Elimina account',
  },
  spreads: {
    explanation:
      'Un rivenditore paga meno del prezzo di mercato quando vendi e chiede di più quando compri.',
    defaultSection: 'Per tutto il tuo oro',
    sell: 'Spread di vendita',
    sellHint: 'Determina valore di vendita e guadagno.',
    buy: 'Spread di acquisto',
    buyHint: 'Determina solo il costo per comprare oggi.',
    groupSection: 'Per tipo',
    groupHint: 'Lascia vuoto un campo per usare lo spread qui sopra.',
    saved: 'Spread salvati',
  },
};

export const errors = {
  spreadOutOfRange: 'Inserisci una percentuale da 0 a 50.',
};
