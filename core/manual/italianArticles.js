export const ITALIAN_ARTICLES = {
  addItem: {
    title: 'Aggiungere una moneta o un lingotto',
    paragraphs: [
      'Tocca il pulsante dorato +, poi «Aggiungi oggetto». Scegli la moneta o il lingotto: il peso dell’oro fino è già compilato. Inserisci quantità, data e prezzo pagato.',
      'Venditore, numero di fattura, spese, luogo di custodia e note sono facoltativi. Per ripetere un acquisto, apri l’oggetto e scegli «Compra di nuovo» dal menu in alto.',
    ],
  },
  customItem: {
    title: 'Gioielli e altri oggetti personalizzati',
    paragraphs: [
      'Se quando aggiungi un oggetto il tuo pezzo non è in elenco, scegli «Personalizzato» e inserisci nome, peso lordo e titolo. Zecchino calcola l’oro fino.',
      'Conta solo il metallo, senza pietre, lavorazione o rarità. Nel portafoglio si può aggiungere soltanto oro.',
    ],
  },
  editItem: {
    title: 'Modificare o eliminare un oggetto',
    paragraphs: [
      'Apri l’oggetto dall’elenco e tocca «Modifica». La quantità non può scendere sotto i pezzi venduti.',
      '«Elimina oggetto» è nel menu in alto, e per qualche secondo puoi annullare. Se l’oggetto ha delle vendite, elimina prima quelle.',
    ],
  },
  findItems: {
    title: 'Cercare, filtrare e selezionare gli oggetti',
    paragraphs: [
      'In Oggetti cerca per nome, venditore o numero di fattura, filtra per tipo o provenienza e scegli l’ordinamento. Con il filtro di stato ritrovi gli oggetti venduti.',
      'Tieni premuto un oggetto per selezionarne diversi, poi vendili, esportali o eliminali insieme.',
    ],
  },
  inheritance: {
    title: 'Oro ereditato o ricevuto in regalo',
    paragraphs: [
      'Quando aggiungi l’oggetto, alla domanda «Come l’hai avuto?» scegli «Eredità» o «Regalo». Inserisci il valore di quando l’hai ricevuto e allega il documento, se ce l’hai.',
      'Se lasci vuoto il valore, il costo vale zero: tutto il valore di vendita risulta come guadagno, anche nella stima delle imposte.',
    ],
  },
  foreignCurrency: {
    title: 'Acquisti in lire o in dollari',
    paragraphs: [
      'Nel campo del prezzo dell’oggetto, tocca la valuta per cambiarla. Le lire valgono per date precedenti a marzo 2002, a 1.936,27 per un euro. I dollari usano il cambio del giorno d’acquisto, che puoi correggere.',
      'Il cambio di oggi non modifica mai quanto hai pagato. Per le altre valute, inserisci quanto hai speso in euro.',
    ],
  },
  gain: {
    title: 'Valore e guadagno',
    paragraphs: [
      'Il valore di mercato è il tuo oro fino per il prezzo dell’oro. Il valore di vendita toglie lo spread di vendita, il 3% se non lo cambi. Il guadagno è il valore di vendita meno quanto hai pagato, spese incluse: per questo un nuovo acquisto parte di solito in lieve perdita. I guadagni delle vendite sono a parte.',
      'Nel Riepilogo, «Vedi i conti» mostra ogni passaggio, mentre «E se il prezzo cambia?» calcola il guadagno a un altro prezzo.',
    ],
  },
  spreads: {
    title: 'Spread di acquisto e di vendita',
    paragraphs: [
      'I rivenditori comprano sotto il prezzo di mercato e vendono sopra. Lo spread di vendita, di base il 3%, dà il valore di vendita realistico e il guadagno. Quello di acquisto, di base il 5%, dà solo il costo per comprare oggi.',
      'In Opzioni, alla voce «Spread», puoi cambiarli per tutto il tuo oro o per ogni tipo.',
    ],
  },
  charts: {
    title: 'I grafici del Riepilogo',
    paragraphs: [
      'L’andamento mostra quanto valeva l’oro che avevi in ogni data, da un giorno a tutto il periodo, con massimo e minimo. La linea tratteggiata è quanto hai pagato. Scorri con un dito sul grafico per leggere una data.',
      'Più in basso trovi la ripartizione per tipo e il confronto dell’oro con argento e Bitcoin, tutti a partire da 100.',
    ],
  },
  recordSale: {
    title: 'Registrare una vendita',
    paragraphs: [
      'Apri l’oggetto dall’elenco e tocca «Registra vendita». Inserisci quanti pezzi hai venduto, la data e il totale incassato. Puoi venderne anche solo una parte.',
      'La vendita compare nella scheda dell’oggetto; se la elimini, i pezzi tornano disponibili.',
    ],
  },
  prices: {
    title: 'I prezzi dei metalli',
    paragraphs: [
      'In Strumenti trovi oro, argento, platino e palladio in euro al grammo e in dollari all’oncia, e il rapporto oro/argento. Toccane uno per vedere il grafico.',
      'Con l’app aperta i prezzi si aggiornano ogni minuto. Una quotazione più vecchia di 15 minuti è segnalata. Nel fine settimana il mercato è chiuso e i prezzi restano fermi.',
    ],
  },
  purity: {
    title: 'Il calcolatore della purezza',
    paragraphs: [
      'In Strumenti, «Purezza» dà il prezzo di un grammo a 24, 22, 21,6, 18, 14 e 9 carati, o con qualsiasi titolo. Scrivi un peso per vederne il valore di mercato e di vendita.',
      'Il punzone 750 indica 18 carati, cioè il 75% di oro.',
    ],
  },
  priceAlerts: {
    title: 'Avvisi di prezzo',
    paragraphs: [
      'In Strumenti apri «Avvisi» e tocca «Nuovo avviso». Scegli il metallo, sopra o sotto, e la soglia. L’avviso scatta una volta quando il prezzo la attraversa, anche ad app chiusa, e si riattiva quando il prezzo torna indietro dell’1%.',
      'Per gli avvisi di prezzo serve Premium. La notifica di un oggetto che va in guadagno è gratuita.',
    ],
  },
  notifications: {
    title: 'Notifiche e ore di silenzio',
    paragraphs: [
      'In «Avvisi» attiva «Ore di silenzio» e scegli inizio e fine. Le notifiche di quella fascia arrivano alla fine, in un unico riepilogo. Vale su tutti i tuoi telefoni.',
      'Se non arriva nulla, la stessa schermata indica se le notifiche sono disattivate su questo telefono. Quelle passate sono sotto la campanella del Riepilogo.',
    ],
  },
  widget: {
    title: 'Il widget per la schermata Home',
    paragraphs: [
      'Tieni premuta la schermata Home del telefono, apri i widget e scegli Zecchino. Il widget mostra il prezzo dell’oro, il valore del portafoglio e il guadagno, e si aggiorna circa ogni 30 minuti, anche ad app chiusa.',
      'In Opzioni, alla voce «Widget», puoi scegliere tra valore di mercato e di vendita, o nascondere gli importi. Serve Premium.',
    ],
  },
  spreadsheetImport: {
    title: 'Importare un foglio di calcolo',
    paragraphs: [
      'Tocca +, poi «Importa un foglio», e scegli un file CSV o XLSX. Controlla le colonne, correggi le righe segnalate e conferma.',
      'Non c’è un limite di righe, in un file fino a 50 MB. Il file viene letto sul telefono e non viene mai inviato. Serve Premium.',
    ],
  },
  undoImport: {
    title: 'Annullare un’importazione',
    paragraphs: [
      'In Opzioni apri «Storico importazioni», trova quella da togliere e tocca «Annulla importazione». Gli oggetti aggiunti vengono rimossi, anche se li hai modificati. Quelli con delle vendite restano.',
      'È gratis con ogni piano, subito o più tardi.',
    ],
  },
  invoiceScan: {
    title: 'Scansionare una fattura',
    paragraphs: [
      'Tocca +, poi «Scansiona fattura», e scatta o scegli una foto. L’IA legge le righe, tu le controlli e «Aggiungi tutto» le salva. Se non è leggibile, riprova con più luce o inserisci gli oggetti a mano.',
      'Il servizio di IA non conserva la foto e non la usa per l’addestramento. Servono Premium e la connessione.',
    ],
  },
  documents: {
    title: 'Foto e documenti',
    paragraphs: [
      'Apri un oggetto per allegare una foto e una fattura o un altro documento: JPEG, PNG, HEIC o PDF fino a 15 MB.',
      'In Strumenti, «Documenti» li raccoglie tutti: filtra per anno e tipo, o selezionane diversi da condividere in uno ZIP.',
    ],
  },
  report: {
    title: 'Il report in PDF',
    paragraphs: [
      'In Strumenti, «Report» crea un PDF con un riepilogo, un grafico e l’elenco dei tuoi oggetti al prezzo attuale, pronto da stampare o condividere. Scegli tu se includere i costi e i luoghi di custodia.',
      'Per elencarne solo alcuni, selezionali in Oggetti e tocca «Esporta». Serve Premium.',
    ],
  },
  tax: {
    title: 'Il riepilogo fiscale',
    paragraphs: [
      'In Strumenti, «Tasse» somma acquisti e vendite di un anno e stima l’imposta sostitutiva del 26% sul guadagno netto, mai sotto zero. Se un oggetto venduto non ha documento né numero di fattura, una seconda stima conta tutto l’incasso come guadagno.',
      'Puoi esportare il riepilogo per il commercialista. È una stima, non una consulenza. Serve Premium.',
    ],
  },
  premium: {
    title: 'Premium e la prova gratuita',
    paragraphs: [
      'Il piano gratuito arriva a 20 oggetti. Premium aggiunge oggetti illimitati, avvisi di prezzo, widget, scansione delle fatture, importazione dei fogli, report in PDF e riepilogo fiscale.',
      'La prova dura 7 giorni, non richiede la carta e finisce da sola. Vedi quanto costa l’abbonamento prima di attivarlo, e lo disdici nello store del telefono. Se Premium finisce, puoi ancora vedere, modificare e vendere tutti gli oggetti.',
    ],
  },
  lock: {
    title: 'PIN e impronta digitale',
    paragraphs: [
      'Zecchino si blocca all’avvio e dopo 2 minuti fuori dall’app. In Opzioni, alla voce «Sicurezza», puoi cambiare il PIN e attivare lo sblocco con impronta o volto.',
      'Se dimentichi il PIN o lo sbagli cinque volte, accedi di nuovo con e-mail e password e scegline un altro. Non perdi nulla.',
    ],
  },
  signIn: {
    title: 'Password e verifica in due passaggi',
    paragraphs: [
      'In Opzioni, alla voce «Sicurezza», puoi cambiare la password e attivare la verifica in due passaggi. Per accedere servirà anche un codice di 6 cifre, inviato per e-mail e valido 10 minuti. Se non arriva, controlla lo spam.',
      'La password dimenticata si reimposta dalla schermata di accesso. Se perdi il telefono o te lo rubano, accedi da un altro e tocca «Esci da tutti i dispositivi».',
    ],
  },
  sync: {
    title: 'Più telefoni e uso offline',
    paragraphs: [
      'Il portafoglio è salvato nel tuo account: accedi da un altro telefono e lo ritrovi. Offline vedi gli ultimi prezzi e puoi aggiungere, modificare e vendere. Le modifiche partono appena torni in rete.',
      'Se due telefoni cambiano lo stesso oggetto, vale la modifica più recente. Una modifica non applicata compare in «Sincronizzazione», sotto «Richiede attenzione».',
    ],
  },
  backup: {
    title: 'Backup e ripristino',
    paragraphs: [
      'In Opzioni, «Backup e ripristino» salva oggetti, vendite, avvisi e impostazioni in un file JSON, senza password. Foto e documenti non sono inclusi: salvali in uno ZIP dalla stessa schermata.',
      'Il backup è gratuito. Il ripristino mostra prima un’anteprima, e richiede Premium solo se superi i 20 oggetti. Per avere un foglio di calcolo, seleziona gli oggetti nell’elenco e tocca «Esporta».',
    ],
  },
  deleteAccount: {
    title: 'Eliminare l’account',
    paragraphs: [
      'In Opzioni tocca «Elimina account», scrivi DELETE e conferma la password. Tutti i dati e i file vengono cancellati entro 24 ore e ogni telefono viene disconnesso. Non si può annullare.',
      'L’abbonamento si disdice a parte, nello store del telefono.',
    ],
  },
  privacy: {
    title: 'Privacy',
    paragraphs: [
      'Nessun altro utente può vedere il tuo portafoglio. È cifrato nell’app, nel tragitto verso il server e dove viene conservato, ma non end-to-end: chi gestisce il servizio può tecnicamente accedervi. I totali del widget e i file che esporti non sono cifrati.',
      'Zecchino non mostra pubblicità e non vende dati. L’assistente non riceve mai i tuoi oggetti e non conserva la chat.',
    ],
  },
  appearance: {
    title: 'Lingua, valuta, tema e importi nascosti',
    paragraphs: [
      'In Opzioni scegli italiano o inglese, euro o dollari, tema chiaro o scuro. Le imposte sono sempre in euro.',
      'Per nascondere i tuoi importi tocca l’occhio in alto nel Riepilogo. Toccalo di nuovo per mostrarli.',
    ],
  },
  dealers: {
    title: 'Trovare un rivenditore',
    paragraphs: [
      'In Strumenti, «Rivenditori» elenca gli operatori per distanza da te o da una città, con indicazioni e sito web. Verifica con il rivenditore prima di andare.',
      'L’elenco è breve: con «Cerca in zona su Mappe» ne trovi altri. Zecchino non compra e non vende oro.',
    ],
  },
  news: {
    title: 'Notizie e video',
    paragraphs: [
      'In Strumenti, «Notizie» elenca articoli e video recenti sull’oro, con fonte e data. Si aprono dentro l’app.',
      'Trascina in basso per aggiornare. Offline vedi l’ultimo elenco.',
    ],
  },
  advice: {
    title: 'Nessuna consulenza finanziaria o fiscale',
    paragraphs: [
      'Zecchino è uno strumento personale per seguire il tuo oro. Non può dirti se o quando comprare o vendere, che cosa scegliere o dove andranno i prezzi.',
      'Per le decisioni su risparmi e tasse rivolgiti a un professionista.',
    ],
  },
};
