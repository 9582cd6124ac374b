// The topics of the Patterns screen, in display order. `preview` says what a chart will show.

export const PATTERN_TOPICS = {
  valueKey: {
    title: 'Value keys',
    icon: 'contrast-outline',
    preview: 'Whether you lean dark or light',
  },
  temperature: {
    title: 'Warm and cool',
    icon: 'thermometer-outline',
    preview: 'Which one leads in your pictures',
  },
  harmony: {
    title: 'Harmonies',
    icon: 'color-filter-outline',
    preview: 'The schemes you are drawn to',
  },
  pigment: {
    title: 'Recurring pigments',
    icon: 'color-palette-outline',
    preview: 'The colors you keep returning to',
  },
  guide: {
    title: 'Composition guides',
    icon: 'grid-outline',
    preview: 'The structures you build on',
  },
};
