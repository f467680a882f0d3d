const SIGNED_OUT = {
  heading: 'Accedi di nuovo',
  message: 'Per sicurezza la sessione è stata chiusa. I tuoi dati sono al sicuro.',
};

export const messages = {
  auth: {
    email: 'E-mail',
    emailPlaceholder: 'nome@esempio.it',
    password: 'Password',
    passwordHint: 'Almeno 8 caratteri.',
    showPassword: 'Mostra la password',
    hidePassword: 'Nascondi la password',
    welcome: {
      title: 'Scopri quanto vale\nil tuo oro',
      message: 'Monete e lingotti al prezzo di oggi, e quanto hai guadagnato su ciascuno.',
      start: 'Crea un account gratuito',
    },
    signIn: {
      heading: 'Che bello rivederti',
      message: 'Accedi per vedere il tuo oro.',
      submit: 'Accedi',
      forgotPassword: 'Password dimenticata?',
    },
    signUp: {
      heading: 'Crea il tuo account',
      message: 'Gratis fino a 20 oggetti.',
      submit: 'Crea account',
      agreement: 'Creando un account accetti i Termini.',
    },
    reset: {
      heading: 'Reimposta la password',
      message: 'Riceverai un’e-mail con il link per sceglierne una nuova.',
      submit: 'Invia il link',
      sentHeading: 'Controlla la posta',
      sentMessage:
        'Se esiste un account per {{email}}, il link è in arrivo. Guarda anche nella posta indesiderata.',
      tryAgain: 'Invialo di nuovo',
    },
    endReasons: {
      signedOut: SIGNED_OUT,
      sessionRevoked: SIGNED_OUT,
      secondFactorRequired: {
        heading: 'Accedi di nuovo',
        message: 'Il tuo account richiede un codice oltre alla password.',
      },
      pinAttemptsExceeded: {
        heading: 'Troppi PIN errati',
        message: 'Accedi per scegliere un nuovo PIN. Non hai perso nulla.',
      },
      pinForgotten: { heading: 'Accedi di nuovo', message: 'Poi potrai scegliere un nuovo PIN.' },
      signedOutEverywhere: {
        heading: 'Sessioni chiuse',
        message: 'Ora ogni dispositivo richiede la tua password.',
      },
    },
  },
  verification: {
    title: 'Verifica in due passaggi',
    heading: 'Inserisci il codice',
    messages: {
      signIn:
        'Per completare l’accesso, inserisci il codice di 6\u00a0cifre che inviamo a {{email}}.',
      enable:
        'Per attivarla, inserisci il codice di 6\u00a0cifre che inviamo a {{email}}. Gli altri dispositivi verranno disconnessi.',
      disable: 'Per disattivarla, inserisci il codice di 6\u00a0cifre che inviamo a {{email}}.',
      passwordChanged:
        'La password è cambiata. Per continuare, inserisci il codice di 6\u00a0cifre che inviamo a {{email}}.',
    },
    codeLabel: 'Codice di 6 cifre',
    validity: 'Il codice è valido per {{minutes}} minuti.',
    checking: 'Verifica in corso…',
    sending: 'Invio del codice…',
    resend: 'Invia un nuovo codice',
    resendIn: 'Puoi chiederne uno nuovo tra {{seconds}} s',
  },
  lock: {
    enterTitle: 'Inserisci il PIN',
    chooseTitle: 'Scegli un PIN',
    chooseMessage: 'Da 4 a 6 cifre, per aprire Zecchino su questo telefono.',
    confirmTitle: 'Ripeti il PIN',
    confirmMessage: 'Inserisci di nuovo le stesse cifre.',
    mismatch: 'I PIN non coincidono. Riprova.',
    startAgain: 'Ricomincia',
    useAnotherAccount: 'Usa un altro account',
    backspace: 'Cancella l’ultima cifra',
    enteredDigits_one: '{{count}} cifra inserita',
    enteredDigits_other: '{{count}} cifre inserite',
    wrongPin_one: 'PIN errato. Resta {{count}} tentativo, poi servirà la password.',
    wrongPin_other: 'PIN errato. Restano {{count}} tentativi.',
    signingOut: 'Uscita in corso…',
    biometricPrompt: 'Sblocca Zecchino',
    biometrics: { fingerprint: 'Sblocca con l’impronta', face: 'Sblocca con il volto' },
    offer: {
      title: 'Entra in un attimo',
      message: 'Apri Zecchino senza digitare nulla. Potrai sempre usare anche il PIN.',
      cancel: 'Non ora',
    },
    forgotten: {
      title: 'PIN dimenticato?',
      message:
        'Accedi con la password e scegli un nuovo PIN. Serve una connessione. Non perderai nulla.',
      confirm: 'Accedi con la password',
      cancel: 'Torna al PIN',
    },
  },
  security: {
    title: 'Sicurezza',
    summary: {
      pinOnly: {
        title: 'Protetto dal PIN',
        message:
          'Con la verifica in due passaggi, una password rubata non basta per vedere il tuo oro.',
      },
      twoFactor: {
        title: 'Protetto da PIN e codice',
        message: 'Per accedere servono la password e un codice inviato per e-mail.',
      },
    },
    deviceSection: 'Su questo telefono',
    accountSection: 'Il tuo account',
    offline: 'Sei offline. Queste opzioni richiedono una connessione.',
    pin: {
      title: 'Cambia PIN',
      subtitle: 'Blocco dopo 2 minuti fuori dall’app',
      currentTitle: 'Inserisci il PIN attuale',
      newTitle: 'Scegli un nuovo PIN',
      changed: 'PIN cambiato',
    },
    biometrics: {
      subtitle: 'Il PIN funziona sempre',
      unavailableTitle: 'Impronta o volto',
      unavailableSubtitle: 'Da attivare nelle impostazioni del telefono',
    },
    twoFactor: {
      subtitle: 'Un codice a ogni accesso',
      enabled: 'Verifica in due passaggi attivata',
      disabled: 'Verifica in due passaggi disattivata',
    },
    password: {
      title: 'Cambia password',
      notice: 'Gli altri dispositivi verranno disconnessi. Questo telefono resta connesso.',
      current: 'Password attuale',
      new: 'Nuova password',
      submit: 'Salva la nuova password',
      changed: 'Password cambiata',
      leave: {
        title: 'Uscire senza il codice?',
        message: 'La password è già cambiata. Senza il codice dovrai accedere di nuovo.',
      },
    },
    signOutEverywhere: {
      title: 'Esci da tutti i dispositivi',
      subtitle: 'In caso di furto o smarrimento',
    },
  },
  signOut: {
    title: 'Esci',
    unsynced: {
      title_one: '{{count}} modifica non è sincronizzata',
      title_other: '{{count}} modifiche non sono sincronizzate',
      message_one: 'Esiste solo su questo telefono. Se esci ora, verrà eliminata.',
      message_other: 'Esistono solo su questo telefono. Se esci ora, verranno eliminate.',
      confirm: 'Esci comunque',
      cancel: 'Non uscire',
    },
    everywhere: {
      title: 'Uscire da tutti i dispositivi?',
      message:
        'Ogni telefono, compreso questo, chiederà di nuovo la password. Quelli offline verranno disconnessi appena tornano in rete.',
      confirm: 'Disconnetti tutti',
    },
  },
  accountDeletion: {
    title: 'Elimina account',
    warningTitle: 'Azione irreversibile',
    warningMessage:
      'Oggetti, vendite, avvisi, foto e documenti vengono eliminati e ogni dispositivo viene disconnesso.',
    subscription: {
      general: 'Se hai un abbonamento, resta attivo finché non lo disdici su {{storeName}}.',
      renewing: 'L’abbonamento continua a rinnovarsi finché non lo disdici su {{storeName}}.',
      manage: 'Gestisci',
    },
    exportSection: 'Prima salva una copia',
    backup: 'Salva un backup',
    documents: 'Esporta i documenti in ZIP',
    keywordLabel: 'Scrivi {{keyword}} per confermare',
    submit: 'Elimina il mio account',
    deleted: {
      title: 'Account eliminato',
      message: 'Abbiamo eliminato il tuo account e i tuoi dati. Grazie per aver usato Zecchino.',
    },
  },
  errorBoundary: {
    title: 'Qualcosa è andato storto',
    message:
      'Zecchino non è riuscito a mostrare questa schermata. Ciò che hai salvato è al sicuro.',
    reset: 'Torna all’inizio',
    signInAgain: 'Esci e accedi di nuovo',
  },
  legal: {
    titles: { Privacy: 'Privacy', Terms: 'Termini', About: 'Informazioni' },
    operator: 'Gestore e titolare del trattamento',
    contact: 'Contattaci',
    privacy: {
      summary: {
        title: 'Il tuo oro riguarda solo te',
        text: 'Zecchino non mostra pubblicità, non vende dati e non raccoglie statistiche d’uso. Usiamo i tuoi dati solo per far funzionare l’app.',
      },
      storedData: {
        title: 'Cosa conserviamo',
        text: 'Indirizzo e-mail, oggetti, vendite, foto e documenti, totali giornalieri del portafoglio, avvisi e notifiche, opzioni, piano e riferimenti degli acquisti, e un identificativo per ogni telefono che riceve le notifiche.',
      },
      serverEncryption: {
        title: 'Sui nostri server',
        text: 'I dati viaggiano cifrati verso Google Firebase, che li ospita e li conserva cifrati. Nessun altro utente può leggerli. La cifratura non è end-to-end: il nostro server li legge per inviarti gli avvisi e chi gestisce il servizio può tecnicamente accedervi.',
      },
      deviceEncryption: {
        title: 'Sul tuo telefono',
        text: 'Il portafoglio e le modifiche non sincronizzate sono cifrati con AES-256, con una chiave nell’area protetta del telefono. Del PIN resta solo un hash con salt, che non lascia mai il telefono. Zecchino non cifra i totali del widget né i file che esporti o apri in un’altra app.',
      },
      localData: {
        title: 'Cosa non riceviamo mai',
        text: 'I fogli di calcolo vengono letti sul telefono e salviamo solo le righe che importi. La posizione serve, sul telefono, a ordinare i rivenditori. Impronta, volto e dati della carta non ci arrivano mai.',
      },
      ai: {
        title: 'Scansione fatture e assistente',
        text: 'La fattura che scansioni o la domanda che fai va a un modello di IA solo per ottenere la risposta. Il modello non la conserva e non la usa per addestrarsi. L’assistente non riceve mai i dati del tuo portafoglio.',
      },
      thirdParties: {
        title: 'Chi altro è coinvolto',
        text: 'Apple o Google gestiscono pagamenti, notifiche e mappa. Un fornitore di posta recapita i codici. Notizie e video arrivano dai loro editori, con le loro regole su privacy e pubblicità. Chi ospita il servizio conserva registri tecnici, come gli indirizzi IP.',
      },
      rights: {
        title: 'I tuoi diritti',
        text: 'Conserviamo i dati finché hai un account. Puoi correggerli o esportarli quando vuoi. Se elimini l’account dalle Opzioni, li rimuoviamo dai nostri server entro 24 ore. Puoi anche presentare reclamo al Garante per la protezione dei dati personali.',
      },
    },
    terms: {
      summary: {
        title: 'Un registro, non un consulente',
        text: 'Zecchino è il registro personale del tuo oro. Non offre consulenza finanziaria o fiscale e non compra, vende o custodisce oro.',
      },
      estimates: {
        title: 'I valori sono stime',
        text: 'I prezzi possono essere in ritardo o errati, e un rivenditore può offrire più o meno del valore di vendita indicato. Controlla i risultati di scansioni, importazioni e assistente. La presenza di un rivenditore nell’elenco non è una raccomandazione.',
      },
      tax: {
        title: 'Il riepilogo fiscale è indicativo',
        text: 'È calcolato sui dati che inserisci, secondo i criteri indicati. Non sostituisce la dichiarazione dei redditi: prima di presentarla, rivolgiti a un professionista.',
      },
      account: {
        title: 'Il tuo account',
        text: 'Ciò che registri resta tuo. Non condividere password e PIN e carica solo file che hai diritto di usare. Puoi eliminare l’account in qualsiasi momento.',
      },
      subscription: {
        title: 'Premium',
        text: 'La prova di 7 giorni non richiede una carta e termina da sola. L’abbonamento è addebitato dallo store del telefono e si rinnova finché non lo disdici lì; i rimborsi seguono le regole dello store. Alla scadenza di Premium puoi ancora vedere e modificare i tuoi oggetti e salvarne un backup.',
      },
      availability: {
        title: 'Disponibilità',
        text: 'Il servizio può interrompersi e un avviso può arrivare in ritardo o non arrivare. Conserva un tuo backup. Nulla di quanto scritto qui limita i tuoi diritti di consumatore.',
      },
    },
    about: {
      version: 'Versione {{version}}',
      description: 'Quanto ricaveresti dal tuo oro, e quanto hai guadagnato.',
      disclaimer:
        'Niente pubblicità e nessun dato venduto. Zecchino non offre consulenza finanziaria o fiscale.',
      creditsSection: 'Fonti',
      credits: {
        coins: {
          title: 'Monete e lingotti',
          text: 'Da cataloghi numismatici e pagine dei rivenditori. Per le monete da investimento vale il peso fino nominale.',
        },
        cityNames: { title: 'Comuni italiani', text: 'ISTAT, 2020. CC BY 3.0 IT.' },
        coordinates: {
          title: 'Coordinate e nomi delle città',
          text: 'GeoNames. CC BY 4.0.',
        },
        dealers: {
          title: 'Rivenditori',
          text: 'Indirizzi indicati sui loro siti. Verifica prima di andare.',
        },
        referencePrices: {
          title: 'Prezzi storici per controllare le importazioni',
          text: 'Banca Mondiale (CC BY 4.0), con i cambi di BCE e Federal Reserve Board.',
        },
        design: {
          title: 'Carattere e icone',
          text: 'Poppins, SIL Open Font License 1.1. Material Design Icons, Apache 2.0.',
        },
      },
    },
  },
};

export const errors = {
  invalidCredentials: 'Account non trovato o password errata.',
  wrongPassword: 'La password non è corretta.',
  invalidEmail: 'Inserisci un indirizzo e-mail, come nome@esempio.it.',
  emailInUse: 'Esiste già un account con questa e-mail. Torna indietro e accedi.',
  weakPassword: 'Usa almeno 8 caratteri.',
  passwordUnchanged: 'Scegli una password diversa da quella attuale.',
  keywordMismatch: 'Scrivi DELETE in maiuscolo.',
  tooManyAttempts: 'Troppi tentativi. Attendi qualche minuto e riprova.',
  signedOut: 'Accedi di nuovo.',
  sessionRevoked: 'La sessione è terminata. Accedi di nuovo.',
  secondFactorRequired: 'Accedi di nuovo e inserisci il codice.',
  accountDeleted: 'Account non trovato: è stato eliminato.',
  codeIncorrect_one: 'Codice errato. Resta {{count}} tentativo.',
  codeIncorrect_other: 'Codice errato. Restano {{count}} tentativi.',
  codeExpired: 'Questo codice non è più valido. Usane uno nuovo.',
  codeBlocked_one: 'Troppi codici errati. Riprova tra {{count}} minuto.',
  codeBlocked_other: 'Troppi codici errati. Riprova tra {{count}} minuti.',
  codeResendThrottled: 'Ti abbiamo inviato un codice poco fa. Usa quello o chiedine uno nuovo.',
  mailFailed: 'Non siamo riusciti a inviare l’e-mail. Prova a chiedere un nuovo codice.',
};
