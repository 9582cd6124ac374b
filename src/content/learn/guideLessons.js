// The lesson on each composition guide.

export const GUIDE_LESSONS = {
  ruleOfThirds: {
    summary: 'Off center, on a third',
    caption: 'The tree stands on the right third, and the horizon lies on the lower one.',
    definition:
      'Divide the picture in three, across and down. A subject on one of those lines, or where two cross, leaves unequal spaces around it, and unequal spaces keep the eye moving.',
    reading:
      'The bright lines are the ones that the picture uses, and a dot marks the subject. Look at the larger space too: something small and quiet there usually balances the subject.',
    exercise:
      'Sketch one landscape twice, with the horizon on the upper third and then on the lower. One is about the land and the other about the sky. Decide which you meant.',
  },
  goldenRatio: {
    summary: 'A little nearer the middle',
    caption: 'The mast and the horizon each divide the picture at about five to three.',
    definition:
      'A division at about 62% of the width or height, so that the small part is to the large as the large is to the whole. It is a little closer to the center than a third, and a little calmer.',
    reading:
      'See whether a horizon, a figure or a strong edge falls on a bright line. These lines are near the thirds, so a picture can match both. A match does not prove that the painter measured.',
    exercise:
      'Place a mast and a horizon on a blank page purely by feel. Then mark five eighths of the width and of the height, and see how near you came.',
  },
  symmetry: {
    summary: 'Two halves that answer each other',
    caption: 'Dome, arches and cypresses repeat on both sides of one axis.',
    definition:
      'The shapes on one side of a line are mirrored on the other. It brings stillness and ceremony, which is why it suits altarpieces, formal portraits and reflections in calm water.',
    reading:
      'The line is the axis. Compare the two sides and hunt for what differs: a turned head, a raised hand, a patch of light. In a symmetrical picture the exception gets the attention.',
    exercise:
      'Arrange a still life as a perfect mirror and sketch it. Move one small object and sketch it again. Notice where your eye goes now.',
  },
  triangle: {
    summary: 'A wide base and a peak',
    caption: 'The mountain rests on a broad base and lifts the eye to its summit.',
    definition:
      'The main shapes gather into a triangle. On a wide base it is the steadiest of forms, the usual plan for a seated portrait, a mother and child, or a heap of fruit.',
    reading:
      'See what sits at the tip, since both sides lead there. The sides need not be drawn edges: a shoulder, an elbow and a fold of cloth in a row are enough.',
    exercise:
      'Group one tall object and two low ones so that they overlap. Draw the single triangle around them first, and only then carve the objects out of it.',
  },
  leadingLines: {
    summary: 'Lines that point the way',
    caption: 'The road and the treetops all run to one point on the horizon.',
    definition:
      'Roads, walls, shadows and rows of trees that run toward one place. The eye follows them there, and they give a flat surface its depth.',
    reading:
      'The dot is where the lines meet. Ask what waits there. If it is the subject, the lines are working for you; if it is nothing, they may be carrying the viewer past it.',
    exercise:
      'Trace only the long straight edges of a street scene, and extend them until they meet. Put a small figure at that point, then try it elsewhere and compare.',
  },
  framing: {
    summary: 'A picture within the picture',
    caption: 'A dark arch surrounds the sunlit bay.',
    definition:
      'Near shapes such as an arch, a doorway or overhanging trees surround the subject. They keep the eye from drifting out, and give the viewer somewhere to stand.',
    reading:
      'The outline marks the opening. The frame is usually darker and plainer than what it holds. In Values, it should merge into one or two large shapes.',
    exercise:
      'Paint the view through a door or a window from well inside the room. Keep the room to two dark values, and save all the detail and color for the opening.',
  },
  sCurve: {
    summary: 'A slow, winding path',
    caption: 'The river swings from side to side on its way to the hills.',
    definition:
      'A line that bends one way and then the other: a river, a path, or the sway of a standing figure. It takes the eye through the picture slowly, visiting both sides.',
    reading:
      'Follow the curve from its nearest end and notice what each bend passes. In a landscape, the bends grow flatter and closer together as they recede.',
    exercise:
      'Draw one S from the bottom edge to the horizon in a single stroke. Build a landscape around it, with something to look at in each bend, smaller each time.',
  },
  diagonal: {
    summary: 'A slant that sets things moving',
    caption: 'The hillside cuts the picture into a dark wedge and a light one.',
    definition:
      'The main line or mass runs at a slant across the picture. Level lines rest and upright lines stand, but a diagonal climbs or falls, so it suggests effort, wind and drama.',
    reading:
      'Often one side of the line is dark and full while the other is light and open. Look for the uprights or the smaller opposing slant that stop the eye from sliding out at the corner.',
    exercise:
      'Sketch a boat on a level sea. Sketch it again with the wave and the mast tilted, and change nothing else. Then look at it in a mirror: does it climb or fall?',
  },
  centered: {
    summary: 'One subject, squarely placed',
    caption: 'A single haystack holds the middle of an empty field.',
    definition:
      'One subject in the middle, with quieter space all around. It is the most direct way to say “look at this”, and suits a head, a single flower or anything monumental.',
    reading:
      'The marker shows the mass that holds the center. Since the placing is so still, look for what gives it life: light from one side, a cast shadow, or an uneven outline.',
    exercise:
      'Paint one pear in the middle of a square panel. Use the light and its shadow to make each of the four corners different.',
  },
  lShape: {
    summary: 'An upright, a level and an opening',
    caption: 'The trees and the bank make an L that cradles the moon.',
    definition:
      'An upright mass near one side meets a level mass, like a tree on a bank or a seated figure in profile. Together they brace the picture and leave a large space open.',
    reading:
      'The two arms usually share a value and read as one shape. Look into the space between them: a small accent there, a moon or a sail, can balance all that weight.',
    exercise:
      'Block in a dark L along one side and the bottom of a page. Move a scrap of paper around the open space until the picture balances, and paint your subject there.',
  },
};
