export const ITALIAN_ARTICLES = {
  addItem: {
    title: 'Aggiungere una moneta o un lingotto',
    body: 'Tocca il pulsante dorato +, poi Aggiungi oggetto. Scegli la moneta o il lingotto: il peso dell’oro fino è già compilato. Inserisci quantità, data e prezzo pagato. Venditore, numero di fattura, spese, luogo di custodia e note sono facoltativi.',
    keywords:
      'nuovo acquisto comprato preso inserire registrare mettere segnare iniziare acquistato caricare annotare creare includere',
    questions:
      'Come aggiungo una moneta? Dove inserisco un acquisto? Ho comprato un lingotto. Da dove comincio? Come metto dentro il mio oro?',
  },
  customItem: {
    title: 'Gioielli e altri oggetti personalizzati',
    body: 'Se il tuo pezzo non è tra i tipi, scegli Personalizzato e inserisci nome, peso lordo e titolo. Zecchino calcola l’oro fino. Valuta solo il metallo, senza pietre, lavorazione o rarità. Nel portafoglio si può aggiungere soltanto oro.',
    keywords:
      'aggiungere inserire anello collana bracciale catenina orecchini medaglia rara collezione manca argento fede ciondolo spilla orologio pepita particolare',
    questions:
      'Posso inserire la fede? La mia moneta non c’è in elenco. Non trovo la mia moneta tra i tipi. Posso aggiungere argento? Come inserisco una collana?',
  },
  editItem: {
    title: 'Modificare o eliminare un oggetto',
    body: 'Apri l’oggetto da Oggetti e tocca Modifica. Elimina è nel menu in alto, e per qualche secondo puoi annullare. La quantità non può scendere sotto i pezzi venduti. Per eliminare un oggetto con delle vendite, elimina prima quelle.',
    keywords:
      'cambiare correggere sistemare errore sbagliato errato scritto togliere tolgo rimuovere cancellare doppione volte moneta rettificare rinominare aggiustare sbaglio buttare',
    questions:
      'Ho inserito due volte una moneta. La data è sbagliata. Come cambio il prezzo pagato? Come cancello un lingotto? Ho messo la quantità sbagliata.',
  },
  findItems: {
    title: 'Cercare, filtrare e selezionare gli oggetti',
    body: 'In Oggetti cerca per nome, venditore o numero di fattura, filtra per tipo, provenienza o stato e scegli l’ordinamento. Tieni premuto un oggetto per selezionarne diversi, poi vendili, esportali o eliminali insieme.',
    keywords:
      'ricerca ordinare elenco lista multipla blocco insieme tanti ordine alfabetico recente vecchio raggruppare spuntare classifica',
    questions:
      'Voglio vedere solo i lingotti. Mostra solo le monete di un venditore. Come cerco un oggetto inserito? Posso eliminarne tanti insieme? Quale ha reso di più?',
  },
  inheritance: {
    title: 'Oro ereditato o ricevuto in regalo',
    body: 'Quando aggiungi l’oggetto, alla domanda «Come l’hai avuto?» scegli Eredità o Regalo, inserisci il valore di quando l’hai ricevuto e allega il documento, se ce l’hai. Se lasci il valore vuoto, il costo vale zero: tutto il valore di vendita risulta come guadagno, con un’avvertenza.',
    keywords:
      'eredità successione donazione dono lasciato regalato nonno padre madre papà mamma genitori zio zia matrimonio battesimo comunione morto defunto mancato testamento lascito marito moglie famiglia compleanno cresima',
    questions:
      'Ho ereditato delle monete. Non le ho pagate io. Che prezzo metto per un regalo? Erano di mio padre. Non so quanto sono costate.',
  },
  foreignCurrency: {
    title: 'Acquisti in lire o in dollari',
    body: 'Nel campo del prezzo dell’oggetto, cambia la valuta. Le lire valgono per date precedenti a marzo 2002, a 1.936,27 per un euro. I dollari usano il cambio del giorno d’acquisto, che puoi correggere. Il cambio di oggi non modifica mai quanto hai pagato.',
    keywords:
      'lira usd pagato vecchie prima estero convertire conversione america novanta ottanta straniera franchi conio',
    questions:
      'Ho pagato in lire. L’ho comprata in dollari. L’ho presa prima dell’euro. Quale cambio viene usato?',
  },
  gain: {
    title: 'Valore e guadagno',
    body: 'Il valore di mercato è il tuo oro fino per il prezzo dell’oro. Il valore di vendita toglie lo spread di vendita, il 3% se non lo cambi. Il guadagno è il valore di vendita meno quanto hai pagato, spese incluse: per questo un nuovo acquisto parte di solito in lieve perdita. I guadagni delle vendite sono a parte. «Vedi i conti», nel Riepilogo, mostra ogni passaggio.',
    keywords:
      'profitto perdita perdendo rimetto reso rendimento soldi vale calcolato negativo rosso pareggio totale portafoglio percentuale attivo passivo speso investito fruttato complessivo formula conto',
    questions:
      'Quanto ho guadagnato? Quanto vale tutto? Quanto vale il mio oro? Ci sto perdendo? Perché sono in perdita? Da dove viene questo numero? Quanto prenderei vendendo oggi?',
  },
  spreads: {
    title: 'Spread di acquisto e di vendita',
    body: 'I rivenditori comprano sotto il prezzo di mercato e vendono sopra. Lo spread di vendita, di base il 3%, dà il valore di vendita realistico e il guadagno. Quello di acquisto, di base il 5%, dà solo il costo per comprare oggi. In Opzioni puoi cambiarli, per tutto o per ogni tipo.',
    keywords:
      'commissione margine ricarico percentuale cento sconto trattiene trattenuta basso differenza denaro lettera aggio offerta realistico stima scarto',
    questions:
      'Perché il valore di vendita è più basso del valore di mercato? Perché toglie il 3%? Il mio negozio paga meno. Perché ci sono due valori? Come cambio la percentuale?',
  },
  charts: {
    title: 'I grafici del Riepilogo',
    body: 'L’andamento mostra quanto valeva l’oro che avevi in ogni data, da un giorno a tutto il periodo, con massimo e minimo. La linea tratteggiata è quanto hai pagato. Scorri con un dito per leggere una data. Più in basso trovi la ripartizione per tipo e il confronto con argento e Bitcoin, tutti a partire da 100.',
    keywords:
      'andamento andato storico passato mese anno scorso confrontare rispetto cripto torta curva grafico diagramma evoluzione settimane mesi trend composizione suddivisione',
    questions:
      'Quanto valeva l’anno scorso? Bitcoin è andato meglio? Cos’è la linea tratteggiata? Com’è cambiato nel tempo? Qual è stato il valore massimo?',
  },
  recordSale: {
    title: 'Registrare una vendita',
    body: 'Apri l’oggetto da Oggetti e tocca Registra vendita. Inserisci quanti pezzi hai venduto, la data e il totale incassato. Puoi vendere anche solo una parte. La vendita compare nello storico dell’oggetto; se la elimini, i pezzi tornano disponibili.',
    keywords:
      'venduto ceduto parziale metà acquirente incasso ricavo monete rimaste segnare rivenduto liquidato monetizzato realizzato scaricare',
    questions:
      'Ho venduto delle sterline. Non ce l’ho più. Ho dato via un lingotto. Come segno una moneta come venduta? Ho registrato una vendita per errore.',
  },
  prices: {
    title: 'I prezzi dei metalli',
    body: 'Strumenti mostra oro, argento, platino e palladio in euro al grammo e in dollari all’oncia, e il rapporto oro/argento. Con l’app aperta i prezzi si aggiornano ogni minuto. Una quotazione più vecchia di 15 minuti è segnalata; nel fine settimana il mercato è chiuso.',
    keywords:
      'quotazione spot diretta oggi attuale aggiorna frequenza ferma bloccata muove sabato domenica weekend fixing borsa ritardo tempo reale fonte listino',
    questions:
      'A quanto sta oggi? Quanto costa un grammo? Quanto vale l’argento? Il prezzo non cambia. Ogni quanto si aggiorna?',
  },
  purity: {
    title: 'Il calcolatore della purezza',
    body: 'Purezza, in Strumenti, dà il prezzo di un grammo a 24, 22, 21,6, 18, 14 e 9 carati, o con qualsiasi titolo. Scrivi un peso per vederne il valore di mercato e di vendita. Il punzone 750 indica 18 carati, cioè il 75% di oro.',
    keywords:
      'carati caratura kt 24k 22k 18k 18kt 14k 9k 585 750 916 millesimi usato rottame pesa anello bracciale collana marchio timbro inciso lega fusione puro 375 900 999',
    questions:
      'Quanto vale il 18 carati? Quanto vale la mia catenina? Cosa vuol dire 750? Quanto oro puro contiene?',
  },
  priceAlerts: {
    title: 'Avvisi di prezzo',
    body: 'In Strumenti apri Avvisi e tocca Nuovo avviso. Scegli il metallo, sopra o sotto, e il prezzo. L’avviso scatta una volta quando il prezzo lo attraversa, anche ad app chiusa, e si riattiva quando torna indietro dell’1%. Serve Premium; la notifica di un oggetto che passa in guadagno è gratuita.',
    keywords:
      'avvisare avvertire notifica messaggio allarme soglia obiettivo raggiunge arriva supera scende sale tocca sapere promemoria segnalare alert livello crollo crolla cala aumenta',
    questions:
      'Fammi sapere quando supera un prezzo. Posso ricevere una notifica se scende? Dimmi quando vado in guadagno. Come imposto una soglia?',
  },
  notifications: {
    title: 'Notifiche e ore di silenzio',
    body: 'In Avvisi attiva Ore di silenzio e scegli inizio e fine. Le notifiche di quella fascia vengono trattenute e arrivano alla fine, in un unico riepilogo. Vale su tutti i tuoi telefoni. Se non arriva nulla, Avvisi indica se le notifiche sono disattivate su questo telefono.',
    keywords:
      'notte notturne dormo svegliare disturbare silenziare suona sera orario ricevere fastidio disturbo mattina mezzanotte suono vibra dormire',
    questions:
      'Non arrivano le notifiche. Non ho ricevuto l’avviso. Non svegliarmi di notte. Posso fermare le notifiche la sera?',
  },
  widget: {
    title: 'Il widget per la schermata Home',
    body: 'Tieni premuta la schermata Home del telefono, apri i widget e scegli Zecchino. Il widget mostra il prezzo dell’oro, il valore del portafoglio e il guadagno, e aggiorna il prezzo anche ad app chiusa. In Opzioni puoi scegliere tra valore di mercato e di vendita, o nasconderne gli importi. Serve Premium.',
    keywords:
      'principale iniziale schermo senza aprire riquadro colpo occhio icone desktop scorciatoia sfondo',
    questions:
      'Posso vedere il prezzo senza aprirla? Lo voglio sulla schermata del telefono. Il widget non si aggiorna.',
  },
  spreadsheetImport: {
    title: 'Importare un foglio di calcolo',
    body: 'Tocca +, poi Importa un foglio, e scegli un file CSV o XLSX. Controlla le colonne, correggi le righe segnalate e conferma. Non c’è un limite di righe. Il file viene letto sul telefono e non viene mai inviato. Serve Premium.',
    keywords:
      'excel tabella elenco lista caricare portare trasferire righe colonne pc computer centinaia libreoffice',
    questions:
      'Tengo i conti su Excel. Devo inserirle una per una? Posso importare da un altro programma? Ho un foglio Google.',
  },
  undoImport: {
    title: 'Annullare un’importazione',
    body: 'In Opzioni apri Storico importazioni e tocca Annulla importazione. Gli oggetti aggiunti vengono rimossi, tranne quelli con delle vendite. È gratis con ogni piano, subito o più tardi.',
    keywords:
      'importato caricato tornare indietro sbagliato errore volte doppioni duplicati foglio excel file doppio raddoppiato caricamento pasticcio',
    questions:
      'Ho importato il file sbagliato. Posso togliere quello che ho importato? Ho caricato il foglio due volte.',
  },
  invoiceScan: {
    title: 'Scansionare una fattura',
    body: 'Tocca +, poi Scansiona fattura, e scatta o scegli una foto. L’IA legge le righe, tu le controlli e «Aggiungi tutto» le salva. Il servizio di IA non conserva la foto e non la usa per l’addestramento. Se non è leggibile, riprova con più luce o inserisci gli oggetti a mano. Serve Premium.',
    keywords:
      'fotografare fotocamera inquadrare scontrino ricevuta cartacea automaticamente automatico riconoscere leggere scannerizzare compilare scanner estrarre acquisire rilevare',
    questions:
      'Basta una foto dello scontrino? Può leggere la fattura da solo? Non legge la mia fattura.',
  },
  documents: {
    title: 'Foto e documenti',
    body: 'Dall’oggetto puoi allegare una foto, una fattura o un altro documento: JPEG, PNG, HEIC o PDF fino a 15 MB. Documenti, in Strumenti, li raccoglie tutti: filtra per anno e tipo, o selezionane diversi da condividere in uno ZIP.',
    keywords:
      'allegare allegati fatture ricevute certificato archivio galleria salvate caricate scaricare ritrovare prova copia conservare archiviare immagine scheda',
    questions:
      'Dove sono le mie fatture? Dove conservo le ricevute? Posso aggiungere la foto di una moneta? Come invio tutte le fatture?',
  },
  report: {
    title: 'Il report in PDF',
    body: 'Report, in Strumenti, crea un PDF con un riepilogo, un grafico e l’elenco dei tuoi oggetti al prezzo attuale, pronto da stampare o condividere. Per includerne solo alcuni, selezionali prima in Oggetti. Serve Premium.',
    keywords:
      'stampare stampabile carta inventario prospetto lista assicurazione notaio banca esportare cartaceo avvocato eredi resoconto estratto',
    questions:
      'Posso stampare la lista? Mi serve un elenco per l’assicurazione. Come lascio un elenco ai miei figli?',
  },
  tax: {
    title: 'Il riepilogo fiscale',
    body: 'Tasse, in Strumenti, somma acquisti e vendite di un anno e stima l’imposta sostitutiva del 26% sul guadagno netto, mai sotto zero. Se un oggetto venduto non ha documento né numero di fattura, una seconda stima conta tutto l’incasso come guadagno. Puoi esportarlo per il commercialista. È una stima, non una consulenza, e serve Premium.',
    keywords:
      'tasse tassazione imposte fisco stato plusvalenza dichiarare dichiarazione redditi 730 commercialista agenzia entrate pagare tassato tributi unico quadro capital gain 26 erario',
    questions:
      'Quante tasse pago se vendo? Cosa do al commercialista? E se vendo senza fattura? Devo dichiarare la vendita?',
  },
  premium: {
    title: 'Premium e la prova gratuita',
    body: 'Il piano gratuito arriva a 20 oggetti. Premium aggiunge oggetti illimitati, avvisi di prezzo, widget, importazioni, report in PDF e riepilogo fiscale. La prova dura 7 giorni, senza carta. Se Premium finisce, tutti gli oggetti restano visibili, modificabili e vendibili. I prezzi sono nell’app; la disdetta si fa nello store del telefono.',
    keywords:
      'abbonamento abbonarsi disdire disdico rinnovo rimborso addebito pagamento costa gratis mensile annuale limite massimo venti scade piano pago pagare versione completa pro canone bloccato',
    questions:
      'È gratis? Quanto costa? Perché non posso aggiungere altre monete? Non voglio più pagare ogni mese. Cosa succede quando finisce la prova? Perché c’è un lucchetto?',
  },
  lock: {
    title: 'PIN e impronta digitale',
    body: 'Zecchino si blocca all’avvio e dopo 2 minuti fuori dall’app. Sbloccalo con PIN, impronta o volto; li cambi in Opzioni, alla voce Sicurezza. Se dimentichi il PIN o lo sbagli cinque volte, accedi di nuovo con e-mail e password e scegline un altro.',
    keywords:
      'blocco sbloccare dimenticato ricordo codice biometria face touch id dito viso faccia figli bambini moglie estranei curiosi pollice proteggere',
    questions:
      'Ho dimenticato il PIN. Posso aprirla con il viso? Come cambio il codice? Perché mi chiede sempre il codice?',
  },
  signIn: {
    title: 'Password e verifica in due passaggi',
    body: 'In Opzioni, alla voce Sicurezza, puoi cambiare la password, uscire da tutti i dispositivi e attivare la verifica in due passaggi. Per accedere servirà anche un codice di 6 cifre, inviato per e-mail e valido 10 minuti. La password dimenticata si reimposta dalla schermata di accesso.',
    keywords:
      'login accesso disconnettere 2fa fattori autenticazione email posta codice rubato furto proteggere account entrare reimpostare verifica ladro credenziali',
    questions:
      'Non riesco ad accedere. Non riesco a entrare. Mi hanno rubato il telefono. Ho perso il telefono. Non arriva il codice via mail. Come esco?',
  },
  sync: {
    title: 'Più telefoni e uso offline',
    body: 'Accedi da un altro telefono e ci ritrovi il tuo portafoglio. Offline vedi gli ultimi prezzi e puoi fare modifiche, che partono appena torni in rete. Se due telefoni cambiano la stessa cosa vale la modifica più recente, e l’altra compare in Sincronizzazione, sotto «Richiede attenzione».',
    keywords:
      'sincronizzare sincronizzazione nuovo secondo cellulare smartphone dispositivo tablet ipad perdo internet connessione campo wifi cloud dati copertura segnale prende aereo rete iphone android sostituire rotto reinstallare',
    questions:
      'Ho cambiato telefono. Funziona senza internet? Posso usarla su due telefoni? Non vedo le modifiche sull’altro telefono.',
  },
  backup: {
    title: 'Backup e ripristino',
    body: 'In Opzioni, «Backup e ripristino» salva oggetti, vendite e impostazioni in un file JSON e li ripristina dopo un’anteprima. È gratis con ogni piano. Foto e documenti non sono in quel file: esportali in uno ZIP dalla stessa schermata.',
    keywords:
      'copia salvare salvataggio esportare scaricare recuperare dati computer sicurezza archivio chiavetta drive conservare',
    questions:
      'Voglio una copia dei miei dati. Come salvo tutto? Posso portare via i miei dati? Come ripristino un file?',
  },
  deleteAccount: {
    title: 'Eliminare l’account',
    body: 'In Opzioni tocca Elimina account, scrivi DELETE e conferma la password. Tutti i dati e i file vengono cancellati entro 24 ore e ogni telefono viene disconnesso. Non si può annullare. L’abbonamento si disdice a parte, nello store del telefono.',
    keywords:
      'chiudere cancellare cancellarmi rimuovere profilo iscrizione definitivamente sempre gdpr disattivare disiscrivere recedere utenza registrazione',
    questions:
      'Non voglio più usarla. Cancellate tutti i miei dati. Come chiudo l’account? Come mi cancello?',
  },
  privacy: {
    title: 'Privacy',
    body: 'Nessun altro utente può vedere il tuo portafoglio. I dati sono cifrati sul telefono, nel tragitto verso il server e dove vengono conservati, ma non end-to-end: chi gestisce il servizio può tecnicamente accedervi. Zecchino non mostra pubblicità e non vende dati. L’assistente riceve solo ciò che scrivi in questa chat e non lo conserva.',
    keywords:
      'privato sicuro riservato chi qualcuno altri terzi condivisi tracciamento crittografia informazioni azienda sviluppatori spiare segreto anonimo autorità sapere vedete sapete',
    questions:
      'Chi può vedere cosa possiedo? I miei dati sono al sicuro? Vendete i miei dati? Il fisco vede quello che ho? Dove sono conservati i dati?',
  },
  appearance: {
    title: 'Lingua, valuta, tema e importi nascosti',
    body: 'In Opzioni scegli italiano o inglese, euro o dollari, tema chiaro o scuro. Le tasse sono sempre in euro. Per nascondere tutti gli importi tocca l’occhio in alto nel Riepilogo; toccalo di nuovo per mostrarli.',
    keywords:
      'visualizzare modalità sfondo colori nero bianco nascondere oscurare pallini cifre numeri saldo inglese italiano tradurre luminoso notturno sbirciare pubblico',
    questions:
      'Mostra tutto in dollari. Posso vedere i valori in dollari? C’è la modalità scura? Non voglio mostrare il totale in pubblico. La voglio in inglese.',
  },
  dealers: {
    title: 'Trovare un rivenditore',
    body: 'Rivenditori, in Strumenti, elenca gli operatori per distanza da te o da una città, con indicazioni e sito web. L’elenco è breve: verifica prima di andare, e usa «Cerca in zona su Mappe» per trovarne altri. Zecchino non compra e non vende oro.',
    keywords:
      'negozio compro banco metalli vicino zona dintorni paraggi casa mappa indirizzo posto gioielleria gioielliere numismatica cambiavalute commerciante quartiere provincia roma milano',
    questions:
      'Dove posso vendere? Dove posso comprare monete? Chi compra oro nella mia città? C’è un compro oro qui vicino?',
  },
  news: {
    title: 'Notizie e video',
    body: 'Notizie, in Strumenti, elenca articoli e video recenti sull’oro, con fonte e data. Si aprono dentro l’app. Trascina in basso per aggiornare. Offline vedi l’ultimo elenco.',
    keywords:
      'novità news leggere guardare youtube ultime succede giornali informato stampa articoli giornalisti commenti analisi attualità aggiornamenti',
    questions: 'Cosa succede sui mercati? Perché il prezzo si è mosso? C’è qualcosa da leggere?',
  },
  advice: {
    title: 'Nessuna consulenza finanziaria o fiscale',
    body: 'Zecchino è uno strumento personale per seguire il tuo oro. Non può dirti se o quando comprare o vendere, che cosa scegliere o dove andranno i prezzi. Per le decisioni su risparmi e tasse rivolgiti a un professionista.',
    keywords:
      'conviene dovrei consigli suggerisci buon giusto meglio migliore momento investire investimento previsione futuro prossimo salirà aspettare saggio parere opinione secondo tenere prospettive caro risparmi',
    questions:
      'Devo vendere? Mi conviene comprare ancora? Meglio monete o lingotti? Salirà o scenderà? Vale la pena comprare? Vendo adesso o tengo?',
  },
};
