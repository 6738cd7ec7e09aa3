import type { Translated } from '../../catalogue';
import type { reliability as source } from '../en/reliability';

export const reliability: Translated<typeof source> = {
  errors: {
    damaged:
      'Alcuni dati salvati erano danneggiati. Ne rimane una copia sul telefono e il resto è intatto.',
    orphans:
      'Impossibile leggere una sveglia. I suoi squilli restano programmati finché non li annulli.',
    cancelOrphans: 'Annulla gli squilli',
    partUnreadable: 'Impossibile leggere alcuni dati salvati. Non sono stati modificati.',
    partNewer:
      'Alcuni dati provengono da una versione più recente di Surerise. Aggiorna l’app per vederli.',
    unreadableTitle: 'Impossibile leggere le sveglie',
    unreadableBody:
      'Non è cambiato nulla e gli squilli programmati suoneranno comunque. Sblocca o riavvia il telefono, poi riprova.',
    newerTitle: 'Aggiorna Surerise',
    newerBody:
      'Le sveglie sono state salvate da una versione più recente. Non è cambiato nulla e gli squilli programmati suoneranno comunque.',
    crashTitle: 'Qualcosa non ha funzionato',
    crashBody: 'Le tue sveglie sono al sicuro e gli squilli programmati suoneranno comunque.',
  },
  reliability: {
    checkedNow: 'Appena controllato',
    checkedAt: 'Ultimo controllo: %{time}',
    notChecked: 'Non ancora controllato',
    summary: {
      one: 'Squilli programmati: %{booked} su %{count}',
      other: 'Squilli programmati: %{booked} su %{count}',
    },
    none: 'Nessuno squillo programmato',
    reschedule: 'Riprogramma tutto',
    rescheduled: 'Fatto. Non manca nulla.',
    showAlarms: 'Vai alle sveglie',
    testHint:
      'La prova simula la prossima sveglia: prima il suono, poi la verifica. Non conta per il Diario.',
    testBooked:
      'Squillo di prova tra 10 secondi. Blocca il telefono, poi interrompi lo squillo per provare la verifica.',
    testFailed: 'Il telefono non ha programmato lo squillo di prova.',
    repaired: {
      one: 'Nel sistema mancava %{count} squillo, che è stato riprogrammato.',
      other: 'Nel sistema mancavano %{count} squilli, che sono stati riprogrammati.',
    },
    foundAt: 'Problema rilevato: %{when}.',
    status: {
      noRoom: 'Ancora senza posto',
      booked: 'Programmato',
      missing: 'Non suonerà',
      wrongTime: 'Ora giusta: %{time}',
      wrongSound: 'Suono precedente',
      unknown: 'Non previsto',
    },
    emptyTitle: 'Nessuno squillo in arrivo',
    emptyBody: 'Attiva una sveglia e qui vedrai tutti gli squilli programmati sul telefono.',
  },
  verdict: {
    willRing: 'Suonerà',
    checking: 'Programmazione…',
    mayNotSound: 'Può non suonare',
    wontRing: 'Non suonerà',
    allClear: 'Le tue sveglie suoneranno',
    firstAffected: 'Primo squillo interessato: %{when}.',
    stillRings: 'Suona comunque %{when}',
    booked: {
      one: '%{count} programmato',
      other: '%{count} programmati',
    },
  },
  cause: {
    nothingOn: 'Nessuna sveglia è attiva',
    missing: 'Il telefono non ha programmato tutti gli squilli',
    wrongTime: 'Uno squillo è programmato all’ora sbagliata',
    doNotDisturb: 'Non disturbare silenzia le sveglie',
    battery: 'L’uso della batteria è limitato',
    system: 'Il servizio sveglie non ha risposto',
    app: 'Surerise ha riscontrato un errore',
    unsaved: 'Impossibile salvare le ultime modifiche',
    backup: 'Manca uno squillo di riserva',
    noRoom: 'Sul telefono non c’è posto per tutti gli squilli',
    checking: 'Controllo in corso',
    notSkipped: 'Una sveglia saltata o in pausa suonerà comunque',
    cancel: 'Impossibile annullare uno squillo',
    outdated: 'Uno squillo ha ancora le vecchie impostazioni',
    ringChannel: 'Le notifiche delle sveglie sono ridotte',
    fullScreen: 'Le notifiche a schermo intero sono disattivate',
    notifications: 'Le notifiche sono disattivate',
    liveActivities: 'Le attività in tempo reale sono disattivate',
  },
  advice: {
    permission: {
      android: 'A Surerise servono sia le notifiche sia “Sveglie e promemoria”.',
      ios: 'Consenti a Surerise di impostare le sveglie.',
    },
    nothingOn: 'Aggiungi una sveglia o attivane una.',
    missing: 'Non suonerà finché non viene programmato.',
    wrongTime: 'Mantiene il vecchio orario finché non viene riprogrammato.',
    doNotDisturb: 'Consenti le sveglie o disattiva la modalità.',
    battery: 'Gli squilli potrebbero tardare. Scegli “Senza limitazioni”.',
    system: 'Surerise non sa che cosa è programmato. Se continua, riavvia il telefono.',
    app: 'Gli squilli già programmati suonano, ma gli ultimi potrebbero mancare.',
    unsaved: 'Libera spazio sul telefono.',
    backup: 'Se ti riaddormenti, potrebbe non suonare di nuovo.',
    noRoom: {
      android:
        'Quelli in attesa vengono programmati man mano che suonano i precedenti. Con meno sveglie o riserve c’è posto subito.',
      ios: 'Quelli in attesa vengono programmati solo quando interrompi o posticipi uno squillo, o apri Surerise. Con meno sveglie o riserve c’è posto subito.',
    },
    checking: 'Ci vuole un attimo.',
    notSkipped: 'Il telefono non ha applicato la modifica.',
    cancel: 'Potrebbe suonare comunque.',
    outdated: 'Suonerà come prima della modifica.',
    ringChannel:
      'Lo squillo suona, ma senza la schermata per interromperlo. Consenti i popup sullo schermo.',
    fullScreen: 'Lo squillo suona, ma non accende lo schermo.',
    notifications: {
      android: 'Il conto alla rovescia e l’avviso della seconda verifica non possono comparire.',
      ios: 'L’avviso della seconda verifica non può comparire, quindi suonerebbe una riserva.',
    },
    liveActivities: 'La schermata di blocco non mostra il conto alla rovescia.',
  },
  cannotSee: {
    title: 'Ciò che Surerise non vede',
    volume:
      'Tieni alto il volume della suoneria. Le sveglie non suonano se l’app è nascosta o bloccata con Face ID.',
    forceStop:
      'Se forzi l’interruzione dalle impostazioni di sistema, non suona nulla finché non riapri l’app.',
    swiping: 'Chiuderla dalle app recenti non è un problema.',
    vendor:
      'I telefoni di questa marca possono nascondere la schermata dello squillo o perdere le sveglie se chiudi l’app dalle recenti. Consenti a Surerise l’avvio automatico e la schermata di blocco, poi fai una prova.',
    standIns:
      'Squilli programmati solo per questo fuso orario: %{n}. Dopo un viaggio, apri Surerise per spostarli.',
  },
  unconfirmed: {
    and: '%{others} e %{last}',
    android: {
      rang: '%{label} ha suonato alle ore %{times}. Nessuna conferma.',
      rangOften: '%{label} ha suonato più volte, ore %{times}. Nessuna conferma.',
      silent: '%{label} non ha suonato: %{reason}.',
    },
    ios: {
      rang: '%{label}: squilli previsti alle ore %{times}. Nessuna conferma.',
      rangOften: '%{label}: più squilli previsti, ore %{times}. Nessuna conferma.',
      silent: '%{label} probabilmente non ha suonato: %{reason}.',
    },
    reason: {
      restart: 'il telefono era spento',
      clock: 'l’ora o il fuso orario sono cambiati',
      lost: 'il telefono ne ha perso gli squilli',
      unknown: 'il telefono non ha indicato il motivo',
    },
  },
  log: {
    title: 'Che cosa è successo',
    hint: 'Squilli, interruzioni ed errori recenti',
    kept: 'Resta solo su questo telefono. Se contatti l’assistenza, lo vedi nell’email prima di inviarla.',
    presumed: 'L’iPhone non segnala gli squilli, quindi quelli senza risposta sono presunti.',
    emptyTitle: 'Ancora nulla',
    emptyBody: 'Dalla prima sveglia in poi, qui trovi ogni squillo, interruzione ed errore.',
    entry: {
      rang: 'La sveglia ha suonato',
      due: 'Era previsto uno squillo',
      mayHaveRung: 'La sveglia potrebbe aver suonato',
      stop: 'Interrotta',
      snooze: 'Posticipata',
      lost: 'Il telefono aveva perso degli squilli',
      clock: 'L’ora o il fuso orario sono cambiati',
      restart: 'Il telefono è stato acceso',
      damage: 'Impossibile leggere un dato salvato',
      confirmed: 'Verifica superata',
      honestExit: 'Hai scelto “Sono davvero in piedi”',
      bookingRefused: 'Il telefono non ha programmato uno squillo',
      cancelRefused: 'Il telefono non ha annullato uno squillo',
      error: 'Surerise ha riscontrato un errore',
    },
    times: {
      one: '%{count} volta',
      other: '%{count} volte',
    },
  },
};
