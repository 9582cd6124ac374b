// The lesson on each mode.

export const MODE_LESSONS = {
  original: {
    summary: 'Look first, measure after',
    caption: 'A blue jug and three fruits on a white cloth, lit from the upper left.',
    definition:
      'The picture as it is. Every other mode takes something away, so this is where you check what you have learned. In any mode, press and hold the picture to come back to it.',
    reading:
      'Notice where your eye lands first, and where it goes next. Then flip the picture: a mirror makes it strange again, and shows leaning verticals and lopsided weight. The grid helps you carry the drawing to your canvas square by square.',
    exercise:
      'Before you open another mode, write down the lightest shape, the darkest shape and the most intense color. Then check all three. The one you got wrong is the one to watch as you paint.',
  },
  values: {
    summary: 'The pattern of light and dark',
    caption:
      'The still life in three values. The shadow side of each form joins the dark around it.',
    definition:
      'Value is how light or dark a color is, whatever its hue. This mode sorts the picture into a few flat bands. Three give dark, middle and light; two give a notan, the bare design.',
    reading:
      'Look for a few large, connected shapes, and ignore what they are of. Equal areas gives each band about the same share of the picture. Natural divides where the tones themselves group, which keeps a dark picture dark. Simplify does what squinting does.',
    exercise:
      'Choose Natural and slide Simplify halfway. Copy the shapes at postcard size in three premixed grays, with no blending. If it reads from across the room, the painting will too.',
  },
  temperature: {
    summary: 'Where it turns warm or cool',
    caption: 'One cool jug holds its own among warm fruit and warm wood.',
    definition:
      'Reds, oranges and golden yellows feel warm; blue-greens and blues feel cool. This mode tints the first orange and the second blue. Grays, and in-between hues such as lemon yellow, leaf green and violet, are left neutral.',
    reading:
      'One temperature usually leads while the other is an accent. See whether the light is warm and the shadow cool, or the reverse. When nearly everything is on one side, as in most portraits, choose Relative to see what is warmer or cooler than the picture’s own average.',
    exercise:
      'Paint a white egg with only burnt sienna, ultramarine and white. Before each stroke, ask whether it is warmer or cooler than its neighbor.',
  },
  saturation: {
    summary: 'Where the color is strongest',
    caption: 'The fruit glows, while the wall and even the bright cloth fall back.',
    definition:
      'Saturation, or chroma, is how far a color is from gray. Here vivid color glows and muted color sinks into the dark. The scale is the same for every picture, so a quiet one stays dim.',
    reading:
      'A glow means intense, not light: a white cloth goes dark. Many strong paintings are mostly muted and spend their pure color in one or two places. On a rounded form, color is often richest between the highlight and the shadow.',
    exercise:
      'Find the brightest glow in a painting you admire. Make a small copy in which every other color is grayed, and add that one note last. See how little of it you need.',
  },
  composition: {
    summary: 'The structure under the subject',
    caption: 'The jug and the fruit are four objects, but one triangle.',
    definition:
      'Composition is the arrangement of the big shapes and lines within the frame. This mode tests the picture’s edges, lines and masses against ten classic guides, and lists the ones it follows.',
    reading:
      'Tap a guide to draw it. Its percentage says how closely the picture fits, not how good the picture is. Several guides can be true at once, and many fine paintings follow none. Trust a line only if you can see the shapes that make it.',
    exercise:
      'Import one reference three times, cropped wide, square and upright. Compare the guides that each crop follows, and sketch the one whose structure you can draw in five lines.',
  },
  contrast: {
    summary: 'Where light meets dark',
    caption: 'The white cloth takes the first two rings, so it competes with the jug.',
    definition:
      'The eye is drawn to places where a strong light touches a strong dark. This mode rings up to three of them, numbered from the strongest. It measures value alone, not differences of hue.',
    reading:
      'Ask whether the first ring is where you want people to look. A ring on a face, a hand or a sail supports the subject. A ring in a corner or on a stray highlight competes with it.',
    exercise:
      'Photograph your painting in even light. If the first ring misses your subject, soften that edge or bring its two values closer. Photograph it again and compare the two.',
  },
};
