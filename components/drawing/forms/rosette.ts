import { buildCurve, buildLoop } from '../geometry/paths';
import { createDisc, sampleRow } from '../geometry/surfaces';
import { createGradient, darkenColor, OUTLINE } from '../paint';
import { buildFibers } from '../parts/capMarks';
import { buildFanOutline, createFan, createFanLip } from '../parts/fan';
import type { FormRenderer, Surface } from '../types';

// Ordered from the bottom, so that each tier is painted over the one below it.
const TIERS = [
  { y: -9, offsets: [-19, 17] },
  { y: -17, offsets: [-34, -1, 34] },
  { y: -28, offsets: [-18, 21] },
  { y: -35, offsets: [-34, 3, 36] },
  { y: -47, offsets: [-24, 20] },
  { y: -54, offsets: [-2] },
  { y: -63, offsets: [-16, 15] },
];

export const drawRosette: FormRenderer = ({ colors, capSurface }, random) => {
  const markColor = colors.capMarks ?? darkenColor(colors.capCenter, 0.3);
  const buildMarks = (frond: Surface) =>
    capSurface === 'zoned'
      ? [0.35, 0.55, 0.75].map((v) => buildCurve(sampleRow(frond, v))).join('')
      : buildFibers(frond, 16, random);
  const core = createDisc(
    { center: [0, -30], radiusX: 31, radiusY: 34, lobeCount: 3, lobeDepth: 0 },
    random,
  );
  const tiers = TIERS.flatMap(({ y, offsets }) => {
    const fronds = offsets.map((x) =>
      createFan(
        {
          attachment: [x, y - 0.12 * Math.abs(x) + random(-3, 3)],
          radius: random(15, 18),
          skew: x / 90,
        },
        0.12,
        random,
      ),
    );
    const lips = fronds.map((frond) => buildCurve(sampleRow(createFanLip(frond, 1.8), 1)));
    const tops = fronds.map(buildFanOutline);
    return [
      { path: lips.join(''), fill: colors.underside, ...OUTLINE },
      {
        path: tops.join(''),
        fill: createGradient('vertical', colors.capCenter, colors.cap),
        stroke: markColor,
        strokeWidth: 0.35,
      },
      { path: fronds.map(buildMarks).join(''), stroke: markColor, strokeWidth: 0.55, opacity: 0.5 },
    ];
  });
  return [
    {
      shapes: [
        { path: buildLoop(sampleRow(core, 1)), fill: darkenColor(colors.stem, 0.3) },
        ...tiers,
      ],
    },
  ];
};
