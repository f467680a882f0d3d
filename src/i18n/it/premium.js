export const messages = {
  plan: {
    features: {
      unlimitedItems: 'Oggetti illimitati',
      priceAlerts: 'Avvisi di prezzo',
      widget: 'Widget',
      invoiceScan: 'Scansione fatture',
      spreadsheetImport: 'Importa da Excel',
      pdfExport: 'Report PDF',
      taxSummary: 'Riepilogo fiscale',
    },
    phases: {
      free: { title: 'Piano gratuito', summary: 'Fino a {{limit}} oggetti' },
      trial: {
        title: 'Premium in prova',
        summary_one: 'Resta meno di un giorno di prova',
        summary_other: 'Restano {{count}} giorni di prova',
      },
      trialEnded: { title: 'Piano gratuito', summary: 'Prova terminata: {{date}}' },
      renewing: { title: 'Premium', summary: 'Prossimo rinnovo: {{date}}' },
      renewalPending: {
        title: 'Premium',
        summary: 'Resta tutto sbloccato mentre confermiamo il rinnovo.',
      },
      renewalUnconfirmed: {
        title: 'Rinnovo non confermato',
        summary:
          'Non abbiamo potuto verificare il rinnovo. Premium torna attivo appena è confermato.',
      },
      cancelled: { title: 'Premium', summary: 'Non si rinnova. Scadenza: {{date}}' },
      gracePeriod: {
        title: 'Premium',
        summary:
          'Rinnovo non riuscito: aggiorna il metodo di pagamento su {{store}}. Scadenza: {{date}}.',
      },
      onHold: {
        title: 'Premium sospeso',
        summary:
          'Rinnovo non riuscito: aggiorna il metodo di pagamento su {{store}} per riattivare Premium.',
      },
      paused: { title: 'Premium in pausa', summary: 'Riattivalo su {{store}} quando vuoi.' },
      premiumEnded: { title: 'Piano gratuito', summary: 'Premium scaduto: {{date}}' },
      refunded: { title: 'Piano gratuito', summary: 'Premium rimborsato: {{date}}' },
    },
    outcomes: {
      subscribed: 'Premium è attivo su questo account.',
      pending: 'L’acquisto è in attesa di approvazione. Premium si attiva appena va a buon fine.',
      cancelled: 'Acquisto annullato. Non ti è stato addebitato nulla.',
      nothingToRestore:
        'Niente da ripristinare. L’account dello store su questo telefono non ha abbonamenti attivi.',
    },
    meter: {
      usage: 'Oggetti gratuiti: {{itemCount}} su {{limit}}',
      explanation:
        'Il piano gratuito è al completo. Vendi per intero o elimina un oggetto per liberare un posto.',
      upgrade: 'Togli il limite',
      overLimit: {
        usage: '{{itemCount}} oggetti · limite {{limit}}',
        explanation:
          'Puoi ancora vederli, modificarli e venderli tutti. Per aggiungerne altri serve Premium.',
      },
    },
    notice: {
      trialReminder: 'Poi non paghi nulla e i tuoi oggetti restano.',
      trialEnded: 'La prova è terminata',
      premiumEnded: 'Premium è scaduto',
      whatStays:
        'Tutti gli oggetti restano, con il valore aggiornato. Puoi ancora modificarli, venderli e farne il backup.',
      whatPauses:
        'Avvisi di prezzo e widget sono in pausa. Per importazioni, PDF, riepilogo fiscale e per andare oltre i {{limit}} oggetti serve Premium.',
      dismiss: 'Ho capito',
      updatePayment: 'Aggiorna',
    },
    billingPeriods: { yearly: 'Annuale', monthly: 'Mensile' },
    stores: { apple: 'App Store', google: 'Google Play' },
    trialOffer: 'Premium: {{dayCount}} giorni gratis',
    trialProgress: 'Tempo di prova rimasto',
    cardHint: 'Apre il tuo abbonamento',
    seePlans: 'Vedi i piani',
    manage: 'Gestisci su {{store}}',
    restore: 'Ripristina acquisto',
    restoring: 'Ripristino in corso…',
  },
  paywall: {
    headlines: {
      general: 'Fai di più con\nZecchino Premium',
      trial: 'Continua con Premium\ndopo la prova',
      unlimitedItems: 'Spazio per ogni\nmoneta e lingotto',
      priceAlerts: 'Scopri quando l’oro\ntocca il tuo prezzo',
      widget: 'Il tuo oro sulla\nschermata Home',
      invoiceScan: 'Fotografa la fattura,\nal resto pensiamo noi',
      spreadsheetImport: 'Porta qui tutto\nil tuo foglio di calcolo',
      pdfExport: 'Il tuo patrimonio,\npronto da stampare',
      taxSummary: 'Il tuo anno fiscale,\ncon i conti già fatti',
    },
    introductions: {
      general: 'Un solo piano sblocca tutto:',
      unlimitedItems: 'Con Premium superi i {{limit}} oggetti e hai anche:',
      priceAlerts: 'Oltre agli avvisi, Premium include:',
      widget: 'Oltre ai widget, Premium include:',
      invoiceScan: 'Oltre alla scansione, Premium include:',
      spreadsheetImport: 'Oltre all’importazione, Premium include:',
      pdfExport: 'Oltre al report PDF, Premium include:',
      taxSummary: 'Oltre al riepilogo fiscale, Premium include:',
    },
    timeline: {
      today: 'Oggi',
      start: 'Si sblocca tutto. Non serve la carta.',
      reminder: 'Ti ricordiamo che mancano due giorni.',
      end: 'La prova finisce. Non paghi nulla e i tuoi oggetti restano tutti.',
    },
    offers: {
      yearly: {
        description: '{{pricePerMonth}} al mese',
        subscribe: 'Abbonati a {{price}} all’anno',
        terms:
          'Si rinnova a {{price}} all’anno finché non disdici su {{store}}, almeno 24 ore prima del rinnovo.',
      },
      monthly: {
        description: 'Addebito ogni mese',
        subscribe: 'Abbonati a {{price}} al mese',
        terms:
          'Si rinnova a {{price}} al mese finché non disdici su {{store}}, almeno 24 ore prima del rinnovo.',
      },
    },
    storeUnreachable: {
      title: '{{store}} non risponde',
      message: 'Al momento i prezzi non sono disponibili. Controlla la connessione e riprova.',
    },
    saving: '−{{savingPct}}%',
    startsToday: 'L’addebito parte oggi, non a fine prova.',
    startTrial: 'Prova gratis per {{dayCount}} giorni',
    trialStarted: 'Premium è attivo. Fine della prova: {{date}}',
    showOffers: 'Vedi piani e prezzi',
    showTrial: 'Provalo prima gratis',
    loadingPrices: 'Caricamento dei prezzi',
    checkAgain: 'Controlla di nuovo',
    success: 'Premium è tuo',
  },
  subscription: {
    title: 'Abbonamento',
    state: 'Stato',
    states: {
      renewing: 'Attivo',
      renewalPending: 'Rinnovo in verifica',
      renewalUnconfirmed: 'Non confermato',
      cancelled: 'Disdetto',
      gracePeriod: 'Da pagare',
      onHold: 'Da pagare',
      paused: 'In pausa',
    },
    billingPeriod: 'Piano',
    renewalDate: 'Data di rinnovo',
    premiumUntil: 'Scadenza',
    suspendedSince: 'Dal',
    trialEnd: 'Fine della prova',
    afterTrial: 'Dopo',
    noCharge: 'Nessun addebito',
    manageHint: 'Pagamento e disdetta',
    resumeHint: 'Riattiva il rinnovo',
    restoreHint: 'Se hai già Premium',
    features: 'Incluso in Premium',
    featureNotes: {
      unlimitedItems: 'Il piano gratuito arriva a {{limit}}',
      priceAlerts: 'Per l’oro e altri tre metalli',
      widget: 'Il tuo oro sulla Home',
      invoiceScan: 'Basta una foto',
      spreadsheetImport: 'Senza limiti di righe',
      pdfExport: 'Pronto da stampare',
      taxSummary: 'Plusvalenze e imposta',
    },
    dataStays:
      'Anche senza Premium i tuoi oggetti restano, e puoi sempre modificarli, venderli e farne il backup.',
    lastKnownPlan:
      'Al momento non possiamo verificare il tuo piano: resta valido l’ultimo confermato.',
    tryPremium: 'Prova Premium gratis',
  },
};

export const errors = {
  trialAlreadyUsed: 'Questo account ha già usato la prova gratuita.',
  storeUnavailable: 'Lo store non risponde. Controlla la connessione e riprova.',
  billingUnavailable:
    'Al momento gli abbonamenti non sono disponibili. Non ti è stato addebitato nulla.',
  purchasesNotAllowed:
    'Questo telefono non può fare acquisti. Controlla account dello store, metodo di pagamento e restrizioni.',
  purchaseFailed:
    'L’acquisto non è andato a buon fine. Controlla il metodo di pagamento e riprova.',
  purchaseUnconfirmed:
    'Non abbiamo ancora potuto confermare l’acquisto. Non serve pagare di nuovo: riproviamo ogni volta che apri Zecchino.',
  purchaseOwnedByAnotherAccount:
    'Questo abbonamento appartiene a un altro account Zecchino. Accedi con quell’account per usarlo.',
};
