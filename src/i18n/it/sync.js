export const messages = {
  sync: {
    title: 'Sincronizzazione',
    syncNow: 'Sincronizza ora',
    lastSync: 'Ultimo aggiornamento',
    notYet: 'Mai',
    pendingCount: 'In attesa',
    applyAnyway: 'Applica comunque',
    seePremium: 'Scopri Premium',
    status: {
      synced: 'Aggiornato',
      syncing: 'In corso…',
      offline: 'Offline',
      failed: 'Non riuscita',
      rejected: 'Da rivedere',
    },
    statusMessages: {
      synced: 'Oggetti, vendite e opzioni sono salvati nel tuo account.',
      syncing: 'Nel frattempo puoi continuare a usare l’app.',
      offline:
        'Le modifiche sono al sicuro su questo telefono e verranno inviate appena torni online.',
      failed: '{{cause}} Le modifiche sono al sicuro su questo telefono.',
      rejected_one: 'Una modifica non è stata applicata. Tutto il resto è salvato nel tuo account.',
      rejected_other:
        '{{count}} modifiche non sono state applicate. Tutto il resto è salvato nel tuo account.',
    },
    sections: { rejected: 'Richiede attenzione', pending: 'In attesa di invio' },
    notice: {
      firstSyncTitle: 'Portafoglio non caricato',
      offline: 'È al sicuro nel tuo account. Collegati a Internet per vederlo su questo telefono.',
      failed: 'È al sicuro nel tuo account, che però al momento non è raggiungibile.',
      rejected_one: 'Una modifica richiede la tua attenzione.',
      rejected_other: '{{count}} modifiche richiedono la tua attenzione.',
      review: 'Controlla',
    },
    explanation: {
      title: 'Come funziona',
      offline: {
        title: 'Anche senza rete',
        message:
          'Aggiungi, modifica e vendi come sempre. Tutto si sincronizza appena torni online.',
      },
      devices: {
        title: 'Uguale su ogni telefono',
        message: 'Se cambi lo stesso dato su due telefoni, vale la modifica più recente.',
      },
      encryption: {
        title: 'Cifrato sul telefono',
        message:
          'Oggetti e modifiche in attesa sono protetti da una chiave presente solo su questo telefono.',
      },
    },
    discard: {
      title: 'Scartare questa modifica?',
      message: 'Quello che hai inserito andrà perso. Il tuo account resta com’è adesso.',
      confirm: 'Scarta',
    },
    mutations: {
      createItem: 'Nuovo oggetto',
      updateItem: 'Modifica',
      deleteItem: 'Eliminazione',
      createSale: 'Vendita',
      deleteSale: 'Eliminazione vendita',
      updateSettings: 'Modifica delle opzioni',
      importItems_one: 'Importazione di un oggetto',
      importItems_other: 'Importazione di {{countText}} oggetti',
      deleteItems_one: 'Eliminazione di un oggetto',
      deleteItems_other: 'Eliminazione di {{countText}} oggetti',
      undoImport: 'Annullamento importazione',
      restoreBackup: 'Ripristino del backup',
      unreadable: 'Modifica illeggibile',
    },
    causes: {
      exceedsRemaining: 'Non restano abbastanza pezzi: l’oggetto è cambiato su un altro telefono.',
      belowQuantitySold: 'Nel frattempo i pezzi venduti hanno superato questa quantità.',
      itemHasSales: 'L’oggetto è stato mantenuto perché ora ha una vendita.',
      itemNotFound:
        'L’oggetto non è nel tuo account: è stato eliminato o non è mai stato aggiunto.',
      someItemsKept: 'Gli oggetti venduti o modificati su un altro telefono sono stati mantenuti.',
      premiumRequired: 'Premium era già scaduto quando l’importazione è arrivata al tuo account.',
      permissionDenied:
        'Il tuo account non ha accettato la modifica. Controlla data e ora del telefono.',
      mutationUnreadable:
        'Una modifica salvata su questo telefono non è leggibile. Riproveremo a ogni avvio. Controlla i tuoi ultimi inserimenti.',
    },
    fields: {
      name: 'Nome',
      typeId: 'Tipo',
      grossWeightGrams: 'Peso lordo',
      purity: 'Titolo',
      quantity: 'Quantità',
      purchaseDate: 'Data',
      date: 'Data',
      unitPrice: 'Prezzo al pezzo',
      proceeds: 'Totale incassato',
      totalFees: 'Spese',
      currency: 'Valuta',
      currencyUnitsPerEur: 'Cambio per euro',
      origin: 'Provenienza',
      seller: 'Venditore',
      buyer: 'Acquirente',
      invoiceNumber: 'Numero fattura',
      storageLocation: 'Custodito in',
      notes: 'Note',
      photoId: 'Foto',
      documentId: 'Documento',
      fileName: 'File',
      defaultSellSpreadPct: 'Spread di vendita',
      defaultBuySpreadPct: 'Spread di acquisto',
      sellSpreadPctByGroup: 'Spread di vendita per tipo',
      buySpreadPctByGroup: 'Spread di acquisto per tipo',
      language: 'Lingua',
      timezone: 'Fuso orario',
      quietStart: 'Silenzio dalle',
      quietEnd: 'Silenzio fino alle',
      profitNoticeEnabled: 'Avviso di guadagno',
    },
    values: {
      empty: 'Vuoto',
      attached: 'In allegato',
      on: 'Attivo',
      off: 'Disattivato',
      en: 'Inglese',
      it: 'Italiano',
    },
  },
  backup: {
    title: 'Backup',
    summaryLabel: 'Il backup conterrà',
    itemCount_one: '{{countText}} oggetto',
    itemCount_other: '{{countText}} oggetti',
    fineGold: 'Oro fino posseduto',
    sales: 'Vendite',
    save: 'Salva un backup',
    notEncrypted: 'Il file non ha password: tienilo al sicuro.',
    contents:
      'Il backup è un file JSON con oggetti, vendite, avvisi e opzioni. È gratuito con ogni piano e si ripristina anche in un nuovo account. Per ripristinare più di {{limit}} oggetti serve Premium o la prova gratuita.',
    documents: {
      title: 'Documenti in ZIP',
      subtitle_zero: 'Foto e fatture non sono nel backup',
      subtitle_one: 'Il tuo file non è nel backup',
      subtitle_other: 'I tuoi {{count}} file non sono nel backup',
    },
    restore: {
      title: 'Ripristina un backup',
      subtitle: 'Vedrai un’anteprima',
      rejectedTitle: 'Ripristino non riuscito',
    },
    preview: {
      title: 'Ripristino',
      summaryLabel: 'Il ripristino aggiungerà',
      savedOn: 'Backup del',
      itemsInFile: 'Oggetti nel file',
      existingItems: 'Già nel tuo account',
      alerts: 'Avvisi da aggiungere',
      missingAttachments_one:
        'Una foto o un documento non è in questo account. Potrai allegarlo di nuovo in seguito.',
      missingAttachments_other:
        '{{count}} foto o documenti non sono in questo account. Potrai allegarli di nuovo in seguito.',
      overLimit: {
        title: 'Il piano gratuito arriva a {{limit}}\u00a0oggetti',
        trial: 'Con la prova gratuita li ripristini tutti, e restano nel tuo account anche dopo.',
        premium: 'Con Premium li ripristini tutti, e restano nel tuo account anche se disdici.',
      },
      settings: {
        title: 'Ripristina anche le opzioni',
        subtitle: 'Sostituisce spread, valuta e opzioni delle notifiche',
      },
      footnote: 'Gli oggetti già presenti restano come sono.',
      confirm: 'Ripristina',
      upgrade: 'Ripristina con Premium',
      restored: 'Backup ripristinato',
      nothing: {
        title: 'Niente da ripristinare',
        message: 'Tutti gli oggetti di questo backup sono già nel tuo account.',
      },
    },
  },
};

export const errors = {
  stillOffline: 'Il telefono è ancora offline. La sincronizzazione parte appena si collega.',
  undoExpired: 'È troppo tardi per annullare.',
  backupForeign:
    'Questo file non è un backup di Zecchino. Di solito il nome inizia con “zecchino-backup”.',
  backupTooNew:
    'Il backup è stato creato con una versione più recente di Zecchino. Aggiorna l’app e riprova.',
  backupDamaged: 'Il backup è danneggiato o incompleto. Prova con un’altra copia.',
  backupItemDamaged:
    'Il backup è danneggiato: l’oggetto {{itemNumber}}, o una sua vendita, non è valido. Prova con un’altra copia.',
};
