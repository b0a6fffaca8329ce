/** The page's text by language. */
export const MESSAGES = {
  en: {
    title: 'Follow my ride',
    live: 'Live',
    paused: 'Paused',
    delayed: 'No update',
    routeLabel: 'The route so far, with north at the top',
    start: 'Start',
    lastPosition: 'Last position',
    updated: 'Updated',
    distance: 'Distance',
    openMap: 'Open in a map app',
    copy: 'Copy coordinates',
    copied: 'Copied',
    waiting: 'Waiting for the first position from the rider’s phone.',
    stationaryAdvice:
      'They may only be resting. If you are worried, phone them.',
    staleAdvice:
      'The rider’s phone may have no signal, so they could be further along.',
    offline: 'This page cannot update right now. Check your connection.',
    footer:
      'This page updates by itself. The link ends when the ride is finished, or after 24 hours.',
    endedTitle: 'This link has ended',
    endedMessage:
      'The rider has finished or stopped sharing, or the link is more than 24 hours old.',
    formatAge: duration => `${duration} ago`,
    formatStationary: duration => `Has not moved for ${duration}`,
    formatStale: duration => `No new position for ${duration}`,
  },
  af: {
    title: 'Volg my rit',
    live: 'Regstreeks',
    paused: 'Onderbreek',
    delayed: 'Geen nuus nie',
    routeLabel: 'Die roete tot dusver, met noord bo',
    start: 'Begin',
    lastPosition: 'Laaste posisie',
    updated: 'Bygewerk',
    distance: 'Afstand',
    openMap: 'Maak oop in ’n kaarttoep',
    copy: 'Kopieer koördinate',
    copied: 'Gekopieer',
    waiting: 'Wag vir die eerste posisie van die ruiter se foon.',
    stationaryAdvice: 'Die ruiter rus dalk net. Bel as jy bekommerd is.',
    staleAdvice:
      'Die ruiter se foon het dalk nie sein nie, so hulle kan al verder wees.',
    offline: 'Hierdie blad kan nie nou bywerk nie. Gaan jou verbinding na.',
    footer:
      'Hierdie blad werk vanself by. Die skakel verval wanneer die rit klaar is, of ná 24 uur.',
    endedTitle: 'Hierdie skakel het verval',
    endedMessage:
      'Die ruiter is klaar of deel nie meer nie, of die skakel is ouer as 24 uur.',
    formatAge: duration => `${duration} gelede`,
    formatStationary: duration => `Het ${duration} lank nie beweeg nie`,
    formatStale: duration => `Al ${duration} sonder ’n nuwe posisie`,
  },
};
