// The lesson on each harmony type.

export const HARMONY_LESSONS = {
  monochromatic: {
    summary: 'One hue, from dark to light',
    caption: 'The still life in blue alone. Value does all the work.',
    definition:
      'One hue, made lighter, darker or grayer. A picture of pure grays counts too, and so does many an old portrait that is all browns, since brown is a dark orange.',
    reading:
      'The dots lie along one spoke of the wheel, or gather at its center. With no change of hue to separate things, value and edges carry the picture, so open Values next.',
    exercise:
      'Tone a panel with raw umber. Wipe out the lights with a rag and add the darks with a brush, using no white. This is the classic underpainting.',
  },
  analogous: {
    summary: 'Neighbors on the wheel',
    caption: 'Red-orange, orange and yellow-orange, as if by firelight.',
    definition:
      'A run of neighboring hues, such as yellow, yellow-green and green. They share so much that they seem bathed in a single light.',
    reading:
      'The dots fan out over about a quarter of the wheel or less. Find the hue that leads, then the two ends of the fan: they act as this picture’s warm and cool.',
    exercise:
      'Choose three neighboring colors and white. Paint a simple subject with the warmest of them in the light and the coolest in the shadow.',
  },
  complementary: {
    summary: 'Two hues, face to face',
    caption: 'Orange fruit against a blue jug and a grayed blue wall.',
    definition:
      'Two hues from opposite sides of the wheel: red and green, blue and orange, yellow and violet. Side by side, each makes the other look stronger. Mixed, they gray each other.',
    reading:
      'Look for two clusters across the center from each other. They are seldom equal. Usually one is large and muted, and the other small and intense.',
    exercise:
      'Mix seven steps from ultramarine to burnt sienna, and tint each with white. Paint a study from the grayer middle steps, keeping the two pure ends for the focal point.',
  },
  splitComplementary: {
    summary: 'One hue against two',
    caption: 'A greenish blue, answered by red and orange.',
    definition:
      'One hue set against the two that flank its opposite, such as blue against red-orange and yellow-orange. It keeps the spark of a complementary pair, with more variety on one side.',
    reading:
      'The dots form a Y. The hue that stands alone is the key: it is either the field that everything sits in, or the one accent. The other two work as a family.',
    exercise:
      'Paint an evening sky in blue, with red-orange and yellow-orange for the clouds. Let no pure orange onto the panel, and notice how the eye supplies it.',
  },
  triadic: {
    summary: 'Three hues, evenly spaced',
    caption: 'The three primaries: blue leads, red supports, and yellow is the accent.',
    definition:
      'Three hues a third of the wheel apart: red, yellow and blue, or orange, green and violet. A triad feels complete and lively even when its colors are muted.',
    reading:
      'The dots mark the corners of a triangle. Compare their sizes and their distance from the center. A calm triad has one hue that leads, one that supports and one held back for accents.',
    exercise:
      'Paint one subject twice, first with yellow ochre, a red earth and black standing in for blue, then with your brightest primaries. Keep the same hue in the lead both times.',
  },
  tetradic: {
    summary: 'Two pairs of opposites',
    caption: 'Red and orange on one side, green and blue on the other.',
    definition:
      'Two complementary pairs that lie near each other, such as red and green with orange and blue. On the wheel they make a rectangle.',
    reading:
      'Look for two clusters on each side of the wheel. It is easiest to read them as two families, often a warm and a cool. Temperature mode shows which one has more of the picture.',
    exercise:
      'Set out two warm colors and their two opposites. Paint everything in the light with one family and everything in the shadow with the other, graying each color only with its partner.',
  },
  square: {
    summary: 'Four hues, evenly spaced',
    caption: 'Red-orange, yellow, blue-green and violet, with the largest areas grayed.',
    definition:
      'Four hues a quarter of the wheel apart, such as red-orange, yellow, blue-green and violet. It is the most varied of the harmonies, and the hardest to keep from looking scattered.',
    reading:
      'The dots make a cross. Since hue does not unify the picture, look for what does: a simple value pattern, a shared gray, or one hue with far more area than the rest.',
    exercise:
      'Mix your four hues together into one gray. Stir a little of it into every mixture as you paint a bunch of flowers, and leave just one color pure.',
  },
};
