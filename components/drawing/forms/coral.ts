import { buildCurve } from '../geometry/paths';
import { advancePoint, createArray, sampleRange } from '../geometry/points';
import { darkenColor, INK, mixColors } from '../paint';
import type { FormRenderer, Point, Random } from '../types';

interface Branch {
  start: Point;
  control: Point;
  end: Point;
  heading: number;
}

const LEVELS = [
  { length: 26, width: 9 },
  { length: 22, width: 5.8 },
  { length: 16, width: 3.8 },
  { length: 9, width: 2.5 },
  { length: 4.5, width: 1.7 },
];

const FANS = [
  { branchCount: 6, spread: 0.62, scale: 1, shadow: 0.12 },
  { branchCount: 4, spread: 0.85, scale: 0.7, shadow: 0 },
];

/** A branch starts along `heading` and curves towards the vertical. */
function createBranch(start: Point, heading: number, length: number): Branch {
  const control = advancePoint(start, heading, length / 2);
  return {
    start,
    control,
    end: advancePoint(control, 0.5 * heading, length / 2),
    heading: 0.62 * heading,
  };
}

/** Returns one path for each entry of LEVELS. */
function buildLevels(fan: (typeof FANS)[number], random: Random): string[] {
  const getLength = (levelIndex: number) =>
    fan.scale * LEVELS[levelIndex].length * random(0.75, 1.2);
  let branches = sampleRange(fan.branchCount, (fraction) =>
    createBranch([12 * fraction - 6, -2], fan.spread * (2 * fraction - 1), getLength(0)),
  );
  return createArray(LEVELS.length, (levelIndex) => {
    if (levelIndex > 0) {
      branches = branches.flatMap(({ end, heading }) =>
        [-1, 1].map((side) =>
          createBranch(end, heading + side * random(0.3, 0.6), getLength(levelIndex)),
        ),
      );
    }
    return branches.map(({ start, control, end }) => buildCurve([start, control, end])).join('');
  });
}

export const drawCoral: FormRenderer = ({ colors }, random) => {
  const { stem, cap, capCenter: tip } = colors;
  const levelColors = [
    mixColors(stem, cap, 0.45),
    mixColors(stem, cap, 0.8),
    cap,
    mixColors(cap, tip, 0.45),
    tip,
  ];
  return FANS.map((fan) => {
    const paths = buildLevels(fan, random);
    // All outlines are painted first, so that no ink crosses a junction.
    const outlines = paths.map((path, index) => ({
      path,
      stroke: INK,
      strokeWidth: LEVELS[index].width + 0.7,
    }));
    const fills = paths.map((path, index) => ({
      path,
      stroke: darkenColor(levelColors[index], fan.shadow * (1 - index / LEVELS.length)),
      strokeWidth: LEVELS[index].width,
    }));
    return { shapes: [...outlines, ...fills] };
  });
};
