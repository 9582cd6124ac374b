// The words of the harmony card: names of hues, and the sentences that use them.

const BROWN = { name: 'brown', maxLightness: 48, maxChroma: 50 };
const CREAM = { name: 'cream', minLightness: 78, maxChroma: 28 };
const OLIVE = { name: 'olive', maxLightness: 58 };
const PINK = { name: 'pink', minLightness: 62 };
const RED = { name: 'red', variants: [PINK] };

/** Arcs of the painter's wheel. The first variant whose limits hold a color replaces `name`. */
export const HUE_NAMES = [
  { endAngle: 18, ...RED },
  { endAngle: 42, name: 'red-orange', variants: [{ ...BROWN, name: 'red-brown', maxChroma: 42 }] },
  { endAngle: 72, name: 'orange', variants: [BROWN, CREAM, { name: 'tan', maxChroma: 32 }] },
  {
    endAngle: 102,
    name: 'yellow-orange',
    variants: [BROWN, CREAM, { name: 'ochre', maxLightness: 78, maxChroma: 58 }],
  },
  { endAngle: 130, name: 'yellow', variants: [OLIVE, CREAM] },
  { endAngle: 156, name: 'yellow-green', variants: [{ ...OLIVE, name: 'olive green' }] },
  { endAngle: 202, name: 'green' },
  { endAngle: 224, name: 'blue-green' },
  { endAngle: 262, name: 'blue' },
  { endAngle: 284, name: 'blue-violet' },
  { endAngle: 314, name: 'violet' },
  { endAngle: 342, name: 'red-violet', variants: [PINK] },
  { endAngle: 360, ...RED },
];
