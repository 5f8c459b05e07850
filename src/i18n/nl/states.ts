export const states = {
  loading: 'Bezig met laden',
  offlineSince: 'Offline · gegevens van {{time}}',
  staleSince: 'Niet live · gegevens van {{time}}',
  refresh: 'Vernieuwen',
  stillRateLimited:
    'Het is nog te druk. Probeer het over een minuutje opnieuw.',
  stillOffline: 'Je hebt nog geen verbinding',
  error: {
    offline: {
      title: 'Je bent offline',
      text: 'Zodra je weer verbinding hebt, gaat het vanzelf verder.',
    },
    network: {
      title: 'Geen verbinding',
      text: 'We kunnen de reisinformatie niet bereiken. Controleer je internet.',
    },
    timeout: {
      title: 'Het duurt te lang',
      text: 'De reisinformatie reageert nu niet. Probeer het nog eens.',
    },
    notFound: {
      title: 'Niet meer in de dienstregeling',
      text: 'We kunnen deze halte of rit niet meer vinden.',
    },
    outsideTimetable: {
      title: 'Geen dienstregeling voor deze dag',
      text: 'Kies een dag die dichter bij vandaag ligt.',
    },
    rateLimited: {
      title: 'Het is even te druk',
      text: 'Wacht een minuutje en probeer het dan opnieuw.',
    },
    rejected: {
      title: 'Ophalen is niet gelukt',
      text: 'De reisinformatie heeft het verzoek geweigerd.',
    },
    server: {
      title: 'Storing bij de reisinformatie',
      text: 'Het ligt niet aan jou. Probeer het zo nog eens.',
    },
    invalidResponse: {
      title: 'Ophalen is niet gelukt',
      text: 'We kregen een onleesbaar antwoord. Moet je nog inloggen op de wifi?',
    },
    notConfigured: {
      title: 'Niet beschikbaar',
      text: 'Deze versie van Zometeen heeft hier geen gegevens voor.',
    },
  },
  location: {
    allow: 'Locatie toestaan',
    requestable: {
      title: 'Waar ben je nu?',
      text: 'Met je locatie vindt Zometeen haltes in de buurt en plan je vanaf waar je bent.',
    },
    permissionDenied: {
      title: 'Locatie staat uit',
      text: 'Geef Zometeen toegang tot je locatie om haltes in de buurt te zien en vanaf hier te plannen.',
    },
    servicesDisabled: {
      title: 'Je telefoon deelt geen locatie',
      text: 'Zet locatie aan in de instellingen van je telefoon.',
    },
    timeout: {
      title: 'Locatie niet gevonden',
      text: 'Je telefoon weet nog niet waar je bent. Buiten lukt het vaak sneller.',
    },
  },
  storage: {
    read: 'Je bewaarde gegevens zijn nu niet te openen. Er is niets gewist.',
    write: 'Opslaan is niet gelukt. Is je telefoon misschien vol?',
  },
  crash: {
    title: 'Er ging iets mis',
    text: 'Je favorieten en bewaarde reizen zijn er nog.',
  },
} as const;
