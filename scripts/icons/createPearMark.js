// The app's mark, as SVG in a 1024×1024 box: a pear in three value bands, half gray and half color.

const OUTLINE = `M 522 250 C 590 250 620 305 632 372 C 644 440 680 474 722 522
  C 760 566 778 614 778 664 C 778 800 660 872 512 872 C 364 872 246 800 246 664
  C 246 606 272 558 312 514 C 356 466 392 436 408 368 C 424 300 454 250 522 250 Z`;
const STEM = 'M 520 268 C 518 222 530 184 560 152';
const LEAF = 'M 536 212 C 578 140 666 122 748 160 C 706 236 616 260 536 212 Z';

// Dark to light. Each band is painted over the one before it.
const BANDS = [
  { path: 'M 0 0 H 1024 V 1024 H 0 Z', gray: '#626973', color: '#D03D22' },
  {
    path: `M 590 230 C 575 330 590 420 635 490 C 705 590 700 695 615 755
      C 510 825 340 790 230 680 L 200 200 Z`,
    gray: '#A4AAB3',
    color: '#F58A20',
  },
  {
    path: `M 508 305 C 542 305 546 350 546 398 C 546 462 604 510 604 583
      C 604 652 540 690 460 686 C 385 682 336 640 346 585 C 356 525 436 480 454 410
      C 468 358 470 305 508 305 Z`,
    gray: '#F4F5F7',
    color: '#FFD95A',
  },
];

const CLIP_PATHS = `<clipPath id="pear"><path d="${OUTLINE}"/></clipPath>
  <clipPath id="leftHalf"><rect width="514" height="1024"/></clipPath>
  <clipPath id="rightHalf"><rect x="512" width="512" height="1024"/></clipPath>`;

function createStemAndLeaf(stemColor, leafColor) {
  return `<path d="${LEAF}" fill="${leafColor}"/>
    <path d="${STEM}" fill="none" stroke="${stemColor}" stroke-width="30" stroke-linecap="round"/>`;
}

function createHalf(clipId, fillName) {
  const bands = BANDS.map((band) => `<path d="${band.path}" fill="${band[fillName]}"/>`);
  return `<g clip-path="url(#pear)"><g clip-path="url(#${clipId})">${bands.join('')}</g></g>`;
}

export function createPearMark() {
  return `${CLIP_PATHS}${createStemAndLeaf('#A4AAB3', '#6DAE55')}
    ${createHalf('leftHalf', 'gray')}${createHalf('rightHalf', 'color')}`;
}

/** For Android's themed icons, which use alpha only: the gray half becomes an outline. */
export function createMonochromePearMark() {
  return `${CLIP_PATHS}${createStemAndLeaf('black', 'black')}
    <g clip-path="url(#pear)">
      <path d="${OUTLINE}" fill="none" stroke="black" stroke-width="72"/>
      <rect x="512" width="512" height="1024"/>
    </g>`;
}
