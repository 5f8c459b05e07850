export const saved = {
  upcoming: 'Binnenkort',
  ended: 'Afgelopen',
  spokenEnds: '{{from}} naar {{to}}',
  remove: 'Verwijder',
  removed_one: 'Reis verwijderd',
  removed_other: '{{count}} reizen verwijderd',
  restoreError: 'Terugzetten kan niet: je hebt al {{maxCount}} reizen bewaard',
  removeOld_one: 'Verwijder {{count}} reis ouder dan {{dayCount}} dagen',
  removeOld_other: 'Verwijder {{count}} reizen ouder dan {{dayCount}} dagen',
  empty: {
    title: 'Nog geen reizen bewaard',
    text: 'Bewaar een reis om hem onderweg te volgen, ook offline en op je horloge.',
    action: 'Plan een reis',
  },
} as const;
