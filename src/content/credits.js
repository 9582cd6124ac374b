// The sources that Settings credits.

export const CREDITS = [
  {
    icon: 'color-palette-outline',
    title: 'Pigment colors',
    detail:
      'Computed from the reflectance spectra of Zsolt Kovacs-Vajna’s Color Mixing Tools, and from values published by Golden Artist Colors.',
  },
  {
    icon: 'grid-outline',
    title: 'Composition',
    detail: 'Calibrated on the KU-PCP photographs, labelled by Lee, Kim, Lee and Kim (2018).',
  },
  {
    icon: 'text-outline',
    title: 'Type and icons',
    detail: 'Inter by Rasmus Andersson (SIL Open Font License) and Ionicons (MIT License).',
  },
];
