import type { PrivacyPolicy } from './policy';

export const it: PrivacyPolicy = {
  languageName: 'Italiano',
  title: 'Informativa sulla privacy di Surerise',
  summary:
    'Surerise non raccoglie alcun dato. Non ha account, server, pubblicità, statistiche d’uso né tracciamento.',
  sections: [
    {
      heading: 'Cosa resta sul telefono',
      body: 'Le sveglie, il Diario dei risvegli e lo stato della prova o dell’acquisto. Sono esclusi dal backup nel cloud e noi non possiamo vederli.',
    },
    {
      heading: 'Posizione',
      body: 'Solo se attivi «Usa la posizione una volta», Surerise legge una sola volta la tua posizione approssimativa, la arrotonda a circa un chilometro e la usa per calcolare l’alba. Non lascia mai il telefono. Disattivando l’opzione viene cancellata.',
    },
    {
      heading: 'Movimento',
      body: 'Il sensore di movimento serve solo a contare quante volte scuoti il telefono durante la verifica. Le sue letture non vengono salvate.',
    },
    {
      heading: 'Il registro',
      body: 'Surerise conserva sul telefono un registro degli ultimi 200 squilli, arresti ed errori, senza etichette né luoghi. Lascia il telefono solo in un’email all’assistenza, che puoi leggere e modificare prima di inviarla.',
    },
    {
      heading: 'Cosa condividi',
      body: 'L’immagine della settimana viene creata sul telefono e va solo dove la invii tu. Se scrivi all’assistenza, riceviamo il tuo indirizzo e il messaggio e li usiamo solo per aiutarti. Su tua richiesta li cancelliamo.',
    },
    {
      heading: 'Acquisti',
      body: 'L’acquisto e la richiesta di valutazione sono gestiti dallo store del telefono, secondo la sua informativa. Surerise sa solo se hai sbloccato l’app e non vede mai i tuoi dati di pagamento.',
    },
    {
      heading: 'Cancellare i dati',
      body: 'Eliminando l’app elimini anche i suoi dati. Su iPhone, la data di inizio della prova resta nel portachiavi.',
    },
  ],
  contact: { heading: 'Domande', body: 'Scrivici. Ogni messaggio viene letto da una persona.' },
  published: 'Questa informativa è pubblicata anche su',
  updated: 'Ultimo aggiornamento: gennaio 2027',
};
