export const planner = {
  problem: {
    missingEnds: 'Kies waar je vertrekt en waar je heen gaat.',
    missingFrom: 'Kies waar je vertrekt.',
    missingTo: 'Kies waar je heen gaat.',
    sameEnds: 'Je vertrekpunt en bestemming zijn hetzelfde.',
    viaAtEnd: 'Kies een via-halte die niet je vertrekpunt of bestemming is.',
    dateOutOfRange: 'Kies een dag van gisteren tot 30 dagen vooruit.',
  },
} as const;
