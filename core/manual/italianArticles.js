export const ITALIAN_ARTICLES = {
  addItem: {
    title: 'Aggiungere una moneta o un lingotto',
    body: 'Tocca il pulsante dorato +, poi Aggiungi oggetto. Scegli la moneta o il lingotto: il peso dell’oro fino è già compilato. Inserisci quantità, data e prezzo pagato. Venditore, numero di fattura, spese, luogo di custodia e note sono facoltativi.',
  },
  customItem: {
    title: 'Gioielli e altri oggetti personalizzati',
    body: 'Se il tuo pezzo non è tra i tipi, scegli Personalizzato e inserisci nome, peso lordo e titolo. Zecchino calcola l’oro fino. Valuta solo il metallo, senza pietre, lavorazione o rarità. Nel portafoglio si può aggiungere soltanto oro.',
  },
  editItem: {
    title: 'Modificare o eliminare un oggetto',
    body: 'Apri l’oggetto da Oggetti e tocca Modifica. Elimina è nel menu in alto, e per qualche secondo puoi annullare. La quantità non può scendere sotto i pezzi venduti. Per eliminare un oggetto con delle vendite, elimina prima quelle.',
  },
  findItems: {
    title: 'Cercare, filtrare e selezionare gli oggetti',
    body: 'In Oggetti cerca per nome, venditore o numero di fattura, filtra per tipo, provenienza o stato e scegli l’ordinamento. Tieni premuto un oggetto per selezionarne diversi, poi vendili, esportali o eliminali insieme.',
  },
  inheritance: {
    title: 'Oro ereditato o ricevuto in regalo',
    body: 'Quando aggiungi l’oggetto, alla domanda «Come l’hai avuto?» scegli Eredità o Regalo, inserisci il valore di quando l’hai ricevuto e allega il documento, se ce l’hai. Se lasci il valore vuoto, il costo vale zero: tutto il valore di vendita risulta come guadagno, con un’avvertenza.',
  },
  foreignCurrency: {
    title: 'Acquisti in lire o in dollari',
    body: 'Nel campo del prezzo dell’oggetto, cambia la valuta. Le lire valgono per date precedenti a marzo 2002, a 1.936,27 per un euro. I dollari usano il cambio del giorno d’acquisto, che puoi correggere. Il cambio di oggi non modifica mai quanto hai pagato.',
  },
  gain: {
    title: 'Valore e guadagno',
    body: 'Il valore di mercato è il tuo oro fino per il prezzo dell’oro. Il valore di vendita toglie lo spread di vendita, il 3% se non lo cambi. Il guadagno è il valore di vendita meno quanto hai pagato, spese incluse: per questo un nuovo acquisto parte di solito in lieve perdita. I guadagni delle vendite sono a parte. «Vedi i conti», nel Riepilogo, mostra ogni passaggio.',
  },
  spreads: {
    title: 'Spread di acquisto e di vendita',
    body: 'I rivenditori comprano sotto il prezzo di mercato e vendono sopra. Lo spread di vendita, di base il 3%, dà il valore di vendita realistico e il guadagno. Quello di acquisto, di base il 5%, dà solo il costo per comprare oggi. In Opzioni puoi cambiarli, per tutto o per ogni tipo.',
  },
  charts: {
    title: 'I grafici del Riepilogo',
    body: 'L’andamento mostra quanto valeva l’oro che avevi in ogni data, da un giorno a tutto il periodo, con massimo e minimo. La linea tratteggiata è quanto hai pagato. Scorri con un dito per leggere una data. Più in basso trovi la ripartizione per tipo e il confronto con argento e Bitcoin, tutti a partire da 100.',
  },
  recordSale: {
    title: 'Registrare una vendita',
    body: 'Apri l’oggetto da Oggetti e tocca Registra vendita. Inserisci quanti pezzi hai venduto, la data e il totale incassato. Puoi vendere anche solo una parte. La vendita compare nello storico dell’oggetto; se la elimini, i pezzi tornano disponibili.',
  },
  prices: {
    title: 'I prezzi dei metalli',
    body: 'Strumenti mostra oro, argento, platino e palladio in euro al grammo e in dollari all’oncia, e il rapporto oro/argento. Con l’app aperta i prezzi si aggiornano ogni minuto. Una quotazione più vecchia di 15 minuti è segnalata; nel fine settimana il mercato è chiuso.',
  },
  purity: {
    title: 'Il calcolatore della purezza',
    body: 'Purezza, in Strumenti, dà il prezzo di un grammo a 24, 22, 21,6, 18, 14 e 9 carati, o con qualsiasi titolo. Scrivi un peso per vederne il valore di mercato e di vendita. Il punzone 750 indica 18 carati, cioè il 75% di oro.',
  },
  priceAlerts: {
    title: 'Avvisi di prezzo',
    body: 'In Strumenti apri Avvisi e tocca Nuovo avviso. Scegli il metallo, sopra o sotto, e il prezzo. L’avviso scatta una volta quando il prezzo lo attraversa, anche ad app chiusa, e si riattiva quando torna indietro dell’1%. Serve Premium; la notifica di un oggetto che passa in guadagno è gratuita.',
  },
  notifications: {
    title: 'Notifiche e ore di silenzio',
    body: 'In Avvisi attiva Ore di silenzio e scegli inizio e fine. Le notifiche di quella fascia vengono trattenute e arrivano alla fine, in un unico riepilogo. Vale su tutti i tuoi telefoni. Se non arriva nulla, Avvisi indica se le notifiche sono disattivate su questo telefono.',
  },
  widget: {
    title: 'Il widget per la schermata Home',
    body: 'Tieni premuta la schermata Home del telefono, apri i widget e scegli Zecchino. Il widget mostra il prezzo dell’oro, il valore del portafoglio e il guadagno, e aggiorna il prezzo anche ad app chiusa. In Opzioni puoi scegliere tra valore di mercato e di vendita, o nasconderne gli importi. Serve Premium.',
  },
  spreadsheetImport: {
    title: 'Importare un foglio di calcolo',
    body: 'Tocca +, poi Importa un foglio, e scegli un file CSV o XLSX. Controlla le colonne, correggi le righe segnalate e conferma. Non c’è un limite di righe. Il file viene letto sul telefono e non viene mai inviato. Serve Premium.',
  },
  undoImport: {
    title: 'Annullare un’importazione',
    body: 'In Opzioni apri Storico importazioni e tocca Annulla importazione. Gli oggetti aggiunti vengono rimossi, tranne quelli con delle vendite. È gratis con ogni piano, subito o più tardi.',
  },
  invoiceScan: {
    title: 'Scansionare una fattura',
    body: 'Tocca +, poi Scansiona fattura, e scatta o scegli una foto. L’IA legge le righe, tu le controlli e «Aggiungi tutto» le salva. Il servizio di IA non conserva la foto e non la usa per l’addestramento. Se non è leggibile, riprova con più luce o inserisci gli oggetti a mano. Serve Premium.',
  },
  documents: {
    title: 'Foto e documenti',
    body: 'Dall’oggetto puoi allegare una foto, una fattura o un altro documento: JPEG, PNG, HEIC o PDF fino a 15 MB. Documenti, in Strumenti, li raccoglie tutti: filtra per anno e tipo, o selezionane diversi da condividere in uno ZIP.',
  },
  report: {
    title: 'Il report in PDF',
    body: 'Report, in Strumenti, crea un PDF con un riepilogo, un grafico e l’elenco dei tuoi oggetti al prezzo attuale, pronto da stampare o condividere. Per includerne solo alcuni, selezionali prima in Oggetti. Serve Premium.',
  },
  tax: {
    title: 'Il riepilogo fiscale',
    body: 'Tasse, in Strumenti, somma acquisti e vendite di un anno e stima l’imposta sostitutiva del 26% sul guadagno netto, mai sotto zero. Se un oggetto venduto non ha documento né numero di fattura, una seconda stima conta tutto l’incasso come guadagno. Puoi esportarlo per il commercialista. È una stima, non una consulenza, e serve Premium.',
  },
  premium: {
    title: 'Premium e la prova gratuita',
    body: 'Il piano gratuito arriva a 20 oggetti. Premium aggiunge oggetti illimitati, avvisi di prezzo, widget, importazioni, report in PDF e riepilogo fiscale. La prova dura 7 giorni, senza carta. Se Premium finisce, tutti gli oggetti restano visibili, modificabili e vendibili. I prezzi sono nell’app; la disdetta si fa nello store del telefono.',
  },
  lock: {
    title: 'PIN e impronta digitale',
    body: 'Zecchino si blocca all’avvio e dopo 2 minuti fuori dall’app. Sbloccalo con PIN, impronta o volto; li cambi in Opzioni, alla voce Sicurezza. Se dimentichi il PIN o lo sbagli cinque volte, accedi di nuovo con e-mail e password e scegline un altro.',
  },
  signIn: {
    title: 'Password e verifica in due passaggi',
    body: 'In Opzioni, alla voce Sicurezza, puoi cambiare la password, uscire da tutti i dispositivi e attivare la verifica in due passaggi. Per accedere servirà anche un codice di 6 cifre, inviato per e-mail e valido 10 minuti. La password dimenticata si reimposta dalla schermata di accesso.',
  },
  sync: {
    title: 'Più telefoni e uso offline',
    body: 'Accedi da un altro telefono e ci ritrovi il tuo portafoglio. Offline vedi gli ultimi prezzi e puoi fare modifiche, che partono appena torni in rete. Se due telefoni cambiano la stessa cosa vale la modifica più recente, e l’altra compare in Sincronizzazione, sotto «Richiede attenzione».',
  },
  backup: {
    title: 'Backup e ripristino',
    body: 'In Opzioni, «Backup e ripristino» salva oggetti, vendite e impostazioni in un file JSON e li ripristina dopo un’anteprima. È gratis con ogni piano. Foto e documenti non sono in quel file: esportali in uno ZIP dalla stessa schermata.',
  },
  deleteAccount: {
    title: 'Eliminare l’account',
    body: 'In Opzioni tocca Elimina account, scrivi DELETE e conferma la password. Tutti i dati e i file vengono cancellati entro 24 ore e ogni telefono viene disconnesso. Non si può annullare. L’abbonamento si disdice a parte, nello store del telefono.',
  },
  privacy: {
    title: 'Privacy',
    body: 'Nessun altro utente può vedere il tuo portafoglio. I dati sono cifrati sul telefono, nel tragitto verso il server e dove vengono conservati, ma non end-to-end: chi gestisce il servizio può tecnicamente accedervi. Zecchino non mostra pubblicità e non vende dati. L’assistente riceve solo ciò che scrivi in questa chat e non lo conserva.',
  },
  appearance: {
    title: 'Lingua, valuta, tema e importi nascosti',
    body: 'In Opzioni scegli italiano o inglese, euro o dollari, tema chiaro o scuro. Le tasse sono sempre in euro. Per nascondere tutti gli importi tocca l’occhio in alto nel Riepilogo; toccalo di nuovo per mostrarli.',
  },
  dealers: {
    title: 'Trovare un rivenditore',
    body: 'Rivenditori, in Strumenti, elenca gli operatori per distanza da te o da una città, con indicazioni e sito web. L’elenco è breve: verifica prima di andare, e usa «Cerca in zona su Mappe» per trovarne altri. Zecchino non compra e non vende oro.',
  },
  news: {
    title: 'Notizie e video',
    body: 'Notizie, in Strumenti, elenca articoli e video recenti sull’oro, con fonte e data. Si aprono dentro l’app. Trascina in basso per aggiornare. Offline vedi l’ultimo elenco.',
  },
  advice: {
    title: 'Nessuna consulenza finanziaria o fiscale',
    body: 'Zecchino è uno strumento personale per seguire il tuo oro. Non può dirti se o quando comprare o vendere, che cosa scegliere o dove andranno i prezzi. Per le decisioni su risparmi e tasse rivolgiti a un professionista.',
  },
};
