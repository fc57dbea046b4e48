import Svg, { Path } from 'react-native-svg';

import type { SlotName } from '@/domain/identify/photoSlots';
import { useTheme } from '@/hooks/useTheme';

const GILL_COUNT = 20;

const gillsPath = Array.from({ length: GILL_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / GILL_COUNT;
  const formatPoint = (radius: number) =>
    `${32 + radius * Math.cos(angle)} ${32 + radius * Math.sin(angle)}`;
  return `M${formatPoint(index % 2 === 0 ? 9.5 : 14)}L${formatPoint(20.5)}`;
}).join('');

/** `accent` marks the feature that the photo should show. */
const PATHS: Record<SlotName, { outline: string; accent: string }> = {
  cap: {
    outline:
      'M6 35C6 20 18 10 32 10s26 10 26 25c0 3-12 5-26 5S6 38 6 35ZM26 40l-1 13c0 3 14 3 14 0l-1-13',
    accent: 'M15 29l3-2M22 20l3-1M26 31h3M33 17h3M34 25h3M43 21l2 2M41 33h3M49 28l1 2',
  },
  underside: {
    outline: 'M8 32a24 24 0 1 0 48 0a24 24 0 1 0-48 0ZM26 32a6 6 0 1 0 12 0a6 6 0 1 0-12 0Z',
    accent: gillsPath,
  },
  stemBase: {
    outline:
      'M27 8v7l-4 8c5 2 13 2 18 0l-4-8V8M27 25l-1 16M37 25l1 16M6 55h12M46 55h12M10 55l-2-6M54 55l2-6',
    accent: 'M21 37c-5 9 0 19 11 19s16-10 11-19l-6 6-5-3-5 3Z',
  },
};

export function SlotDrawing({ slotName, size }: { slotName: SlotName; size: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={PATHS[slotName].outline} stroke={colors.heading} />
      <Path d={PATHS[slotName].accent} stroke={colors.accent} />
    </Svg>
  );
}
