import type { Translated } from '../../catalogue';
import type { reliability as source } from '../en/reliability';

export const reliability: Translated<typeof source> = {
  trouble: {
    booking: 'Il telefono non ha programmato tutti gli squilli.',
    app: 'Surerise ha riscontrato un errore. Gli squilli già programmati suonano comunque.',
    cancel: 'Non è stato possibile annullare uno squillo, che potrebbe suonare comunque.',
    system: 'Il servizio sveglie del telefono non ha risposto come previsto.',
    unsaved: 'Impossibile salvare le ultime modifiche. Libera spazio sul telefono.',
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
    allBooked: 'Tutti programmati',
    missingCount: 'Mancanti: %{n}',
    wrongCount: '%{n} da correggere',
    summary: {
      one: 'Squilli programmati: %{booked} su %{count}',
      other: 'Squilli programmati: %{booked} su %{count}',
    },
    none: 'Nessuno squillo programmato',
    permissionOn: 'Il permesso è attivo.',
    permissionOff: 'Manca il permesso.',
    reschedule: 'Riprogramma tutto',
    testBooked: 'Squillo di prova tra 10 secondi. Blocca il telefono per sentirlo come di notte.',
    testFailed: 'Il telefono non ha programmato lo squillo di prova.',
    repaired: {
      one: 'Nel sistema mancava %{count} squillo, che è stato riprogrammato.',
      other: 'Nel sistema mancavano %{count} squilli, che sono stati riprogrammati.',
    },
    foundAt: 'Problema rilevato: %{when}.',
    unfitted: {
      one: '%{count} squillo supera il limite del telefono. È previsto per %{when}.',
      other: '%{count} squilli superano il limite del telefono. Il primo è previsto per %{when}.',
    },
    unfittedHint: 'Vengono programmati man mano che quelli precedenti liberano posto.',
    status: {
      noRoom: 'Ancora senza posto',
      booked: 'Programmato',
      missing: 'Non è nel sistema',
      wrongTime: 'Ora giusta: %{time}',
      wrongSound: 'Suono precedente',
      unknown: 'Non previsto',
    },
    emptyTitle: 'Nessuno squillo in arrivo',
    emptyBody: 'Attiva una sveglia e qui vedrai tutti gli squilli programmati sul telefono.',
    warning: {
      notifications:
        'Le notifiche sono disattivate: squilli e conti alla rovescia potrebbero non comparire sullo schermo.',
      fullScreen:
        'Le notifiche a schermo intero sono disattivate: gli squilli non accenderanno lo schermo.',
      doNotDisturb: 'La modalità Non disturbare sta silenziando le sveglie.',
      battery: 'L’uso della batteria è limitato e gli squilli potrebbero tardare.',
      liveActivities:
        'Le attività in tempo reale sono disattivate: la schermata di blocco non mostra il conto alla rovescia.',
    },
    cannotSee: {
      android:
        'Se forzi l’interruzione dalle impostazioni di sistema, non suona nulla finché non riapri l’app. Chiuderla dalle app recenti non è un problema.',
      ios: 'Surerise non conosce il volume della suoneria, quindi tienilo alto. Le sveglie non suonano se l’app è nascosta o bloccata con Face ID.',
    },
  },
};
