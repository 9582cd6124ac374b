// A small landscape for each composition guide.
import {
  createBroadTree,
  createCloud,
  createCypress,
  createPine,
  createRipples,
  createSailboat,
  createSun,
} from './landscapeMotifs';
import { createBand, createGlow, createOvalPath, createVerticalFill } from './shapes';

/** Land under `skyline`, an SVG path from the left edge to the right. */
function createLand(skyline, top, bottom, colors) {
  return { path: `${skyline}V300H0Z`, fill: createVerticalFill(top, bottom, colors) };
}

const createLoneTree = () => [
  createBand(0, 204, ['#6F9FC4', '#B7CFD6', '#F7E3B8']),
  createCloud(84, 72, 1.1, '#FFFFFF'),
  createCloud(168, 132, 0.6, '#FFFFFF'),
  createLand('M0 188Q50 174 110 188T240 192T400 184', 176, 204, ['#93A7B5', '#C3C4B2']),
  createLand('M0 202Q200 196 400 201', 200, 300, ['#E8C463', '#C8963C']),
  createLand('M0 250Q120 226 230 252T400 256', 236, 300, ['#A9983F', '#66702F']),
  { path: createOvalPath(304, 213, 56, 5), fill: '#4B4A24', opacity: 0.5, blur: 2 },
  createBroadTree(267, 212, 1.62, '#2F4A2C'),
];

const createMorningSail = () => [
  createBand(0, 186, ['#9DB4CE', '#E6D3D0', '#FBE0BC']),
  createSun(304, 128, 12, '#FFF8E4'),
  createCloud(322, 62, 1, '#FFFFFF', 0.6),
  createLand('M0 186H290Q326 170 356 174T400 166', 166, 186, ['#9AA0B8', '#BDB7C2']),
  createBand(185, 300, ['#8FB2BF', '#4F8199', '#2F5A75']),
  createRipples(
    [
      [304, 192, 26],
      [300, 201, 44],
      [310, 213, 30],
      [298, 228, 54],
      [308, 248, 34],
    ],
    '#FFF1D2',
    0.7,
  ),
  createRipples(
    [
      [56, 222, 40],
      [96, 262, 62],
      [214, 274, 48],
    ],
    '#C5DCE2',
    0.4,
  ),
  createSailboat(153, 200, 1.15, '#C4482F'),
];

function createPavilion() {
  const half = [
    createCypress(-140, 0, 1.3, '#233F35'),
    createCypress(-102, 0, 0.95, '#2F5040'),
    { path: 'M0.5 -52H-74V0H0.5Z', fill: '#E9CFB4' },
    { path: 'M0.5 -74H-38V0H0.5Z', fill: '#FBEBD3' },
    { path: 'M0.5 -142Q-2 -128 -14 -121C-38 -108 -36 -86 -27 -74H0.5Z', fill: '#FFF6E6' },
    { path: 'M0.5 -58Q-16 -50 -16 -34V0H0.5ZM-63 0V-24Q-56 -40 -49 -24V0Z', fill: '#7C5A66' },
    { path: 'M-70 -52Q-72 -68 -58 -74Q-44 -68 -46 -52Z', fill: '#FBEBD3' },
  ];
  const building = [{ shapes: half }, { shapes: half, scaleX: -1 }];
  return [
    createBand(0, 206, ['#5B6FA6', '#C79BB0', '#F9CFA0']),
    createGlow(200, 150, 170, '#FFE6B8', 0.7),
    { x: 200, y: 202, shapes: building },
    createBand(202, 300, ['#D9A9A2', '#4A5C90']),
    { x: 200, y: 208, scaleY: -0.6, shapes: building },
    createBand(202, 300, ['#4A5C9066', '#35446FCC']),
    createBand(200, 208, ['#3E5A42', '#263B33']),
    createRipples(
      [
        [200, 228, 120],
        [200, 252, 70],
        [200, 276, 140],
      ],
      '#FFE6CC',
      0.3,
    ),
  ];
}

const createMountain = () => [
  createBand(0, 250, ['#3F6C9E', '#9DBBD0', '#F6DDC0']),
  createCloud(70, 110, 0.9, '#FFFFFF', 0.7),
  createCloud(338, 74, 0.7, '#FFFFFF', 0.7),
  {
    path: 'M20 254L104 176L122 150L160 106L200 48L232 92L254 112L292 170L384 254Z',
    fill: createVerticalFill(110, 250, ['#6B6F92', '#A09BAE']),
    inner: [
      {
        path: 'M200 40L120 132L150 130L160 148L180 124L198 152L222 126L244 146L252 128L280 136Z',
        fill: '#FFF3E6',
      },
      { path: 'M200 44L194 96L214 130L204 176L238 254H400V44Z', fill: '#2B3668', opacity: 0.45 },
    ],
  },
  createLand('M0 244Q90 232 190 246T400 240', 236, 300, ['#56735C', '#263F38']),
  ...[
    [26, 0.62],
    [54, 0.44],
    [78, 0.3],
    [330, 0.34],
    [356, 0.5],
    [382, 0.4],
  ].map(([x, scale]) => createPine(x, 276, scale, '#1C332E')),
];

const createAvenue = () => [
  createBand(0, 166, ['#5E93C2', '#B9D3DF', '#FAEBC8']),
  createCloud(214, 66, 1, '#FFFFFF'),
  createLand('M0 156Q80 146 160 160T400 152', 148, 166, ['#8FA5B2', '#B9C2B4']),
  createBand(165, 300, ['#B8BD68', '#7C9142', '#4D6A32']),
  { path: 'M218 165H222L330 300H90Z', fill: createVerticalFill(165, 300, ['#F7E7BE', '#D2A970']) },
  ...[0.12, 0.19, 0.29, 0.44, 0.66, 1].flatMap((nearness) => {
    const y = 165 + 105 * nearness;
    const [leftX, rightX] = [220 - 160 * nearness, 220 + 140 * nearness];
    const shadowPath = createOvalPath(leftX + 76 * nearness, y, 80 * nearness, 5 * nearness);
    return [
      { path: shadowPath, fill: '#2C3A2A', opacity: 0.35 },
      createCypress(leftX, y, 2.4 * nearness, '#27452F'),
      createCypress(rightX, y, 2.4 * nearness, '#27452F'),
    ];
  }),
];

const ARCH_PATH = 'M104 262V132A96 96 0 0 1 296 132V262Z';

const createArchway = () => [
  {
    path: 'M0 0H400V300H0Z',
    fill: { center: [200, 170], radius: 260, colors: ['#7A543C', '#4A3229', '#231918'] },
  },
  createBand(262, 300, ['#4F3629', '#2C1F1B']),
  {
    path: 'M88 262V132A112 112 0 0 1 312 132V262Z',
    fill: { from: [88, 0], to: [312, 0], colors: ['#4A3229', '#C79563'] },
  },
  { path: 'M104 262H296L360 300H132Z', fill: createVerticalFill(262, 300, ['#E8BE84', '#9A6C44']) },
  {
    path: ARCH_PATH,
    fill: createVerticalFill(36, 180, ['#74AEDB', '#F6EBD0']),
    inner: [
      createCloud(236, 100, 0.8, '#FFFFFF'),
      createLand('M0 150Q110 132 150 158T220 180H400', 140, 180, ['#8C9FB4', '#B3BFC2']),
      createBand(179, 262, ['#6FB4C2', '#2C7C9C']),
      createSailboat(222, 206, 0.46, '#FFFBF0'),
      createLand('M0 220Q130 222 190 246T400 250', 224, 262, ['#8E9B4C', '#56692F']),
      createCypress(134, 244, 1.05, '#27452F'),
    ],
  },
];

const createRiver = () => [
  createBand(0, 100, ['#E9A98A', '#FBE3B4']),
  createSun(222, 56, 10, '#FFFBEA'),
  createLand('M0 66Q50 40 110 68T230 82T400 52', 46, 96, ['#9A86A0', '#D2AFA4']),
  createBand(92, 300, ['#9A9C68', '#55713F', '#28452F']),
  {
    path: 'M212 92C160 104 116 116 132 140C148 162 262 164 250 200C240 230 130 244 70 300H230C260 262 336 238 316 192C298 150 176 150 162 132C152 118 186 104 222 92Z',
    fill: createVerticalFill(92, 300, ['#FFF3D0', '#F2C9A4', '#8FAEC0']),
  },
  createBroadTree(270, 128, 0.3, '#4C6444'),
  createBroadTree(302, 136, 0.38, '#415C3D'),
  createBroadTree(92, 204, 0.62, '#2F4A31'),
  createBroadTree(44, 222, 0.8, '#27402C'),
  createCypress(362, 282, 0.95, '#1C3327'),
];

const createSlope = () => [
  createBand(0, 300, ['#7FA6C9', '#E9DAD2', '#FAD9AE']),
  createSun(92, 92, 13, '#FFFAE8'),
  createLand('M0 196L44 168L84 190L136 150L200 196L400 150', 150, 260, ['#A3A6C0', '#E6CFC0']),
  createLand('M0 236L60 212L120 232L400 200', 210, 290, ['#7F8BAC', '#BFB4B8']),
  createLand('M0 290Q110 226 200 162T400 36', 36, 300, ['#3F5F52', '#1C2F33']),
  { path: 'M90 300Q250 210 400 96V128Q270 226 150 300Z', fill: '#6F8A5C', opacity: 0.3 },
  ...[
    [54, 260, 0.3],
    [112, 224, 0.42],
    [140, 206, 0.32],
    [226, 148, 0.5],
    [256, 128, 0.38],
    [330, 80, 0.52],
    [360, 62, 0.4],
  ].map(([x, y, scale]) => createPine(x, y, scale, '#1E3533')),
];

const createHaystack = () => [
  createBand(0, 164, ['#B9B7D6', '#F3D3C0', '#FCE7B6']),
  createLand('M0 140Q70 122 150 138T300 134T400 130', 124, 164, ['#8D93BC', '#C0AFC0']),
  createBand(162, 300, ['#EBCB82', '#C9AE5E', '#8F9450']),
  { path: 'M146 212Q200 262 330 250Q320 216 254 204Z', fill: '#5C5486', opacity: 0.5, blur: 4 },
  {
    path: 'M142 158H258L252 210Q200 224 148 210Z',
    fill: { from: [142, 0], to: [258, 0], colors: ['#D9803A', '#8F4630', '#54344A'] },
  },
  {
    path: 'M200 80C220 92 252 132 266 162Q200 182 134 162C148 132 180 92 200 80Z',
    fill: { from: [146, 120], to: [256, 150], colors: ['#FBC862', '#C9733A', '#6E4252'] },
    inner: [
      {
        path: 'M194 94L158 160M198 104L184 166M206 100L214 166M212 100L240 160',
        fill: '#5A3030',
        strokeWidth: 1.4,
        opacity: 0.22,
      },
    ],
  },
];

const createMoonlitBank = () => [
  createBand(0, 206, ['#2F4677', '#7F8FB5', '#EBC8B0']),
  createSun(286, 96, 15, '#FFF7DE'),
  createLand('M0 196Q160 180 250 194T400 186', 184, 206, ['#6C739C', '#9A93AC']),
  createBand(204, 300, ['#C6B2B6', '#55689A']),
  createRipples(
    [
      [286, 210, 22],
      [282, 218, 40],
      [290, 227, 28],
      [284, 236, 48],
    ],
    '#FFF7DE',
    0.8,
  ),
  createCypress(108, 250, 1.5, '#1D2F38'),
  createCypress(34, 256, 2.1, '#1A2A33'),
  createCypress(72, 262, 2.5, '#14222B'),
  createLand('M0 232Q90 228 170 244T400 250', 230, 300, ['#1F3238', '#101A21']),
];

/** Each returns a scene that follows the guide's entry in `GUIDE_GEOMETRIES`. */
export const GUIDE_SCENE_FACTORIES = {
  ruleOfThirds: createLoneTree,
  goldenRatio: createMorningSail,
  symmetry: createPavilion,
  triangle: createMountain,
  leadingLines: createAvenue,
  framing: createArchway,
  sCurve: createRiver,
  diagonal: createSlope,
  centered: createHaystack,
  lShape: createMoonlitBank,
};
