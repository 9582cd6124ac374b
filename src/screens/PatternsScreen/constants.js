// The topics of the Patterns screen, in display order. `preview` says what a chart will show.

export const PATTERN_TOPICS = {
  valueKey: {
    title: 'Value keys',
    icon: 'contrast-outline',
    preview: 'Whether you lean to dark, middle or light pictures',
  },
  temperature: {
    title: 'Warm and cool',
    icon: 'thermometer-outline',
    preview: 'The balance of temperature in your pictures',
  },
  pigment: {
    title: 'Recurring pigments',
    icon: 'color-palette-outline',
    preview: 'The colors that your palettes keep returning to',
  },
  harmony: {
    title: 'Harmonies',
    icon: 'color-filter-outline',
    preview: 'The color schemes that you are drawn to',
  },
  guide: {
    title: 'Composition guides',
    icon: 'grid-outline',
    preview: 'The structures that your pictures are built on',
  },
};
