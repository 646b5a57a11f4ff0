import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { BRAND_COLORS } from '@/config/theme';

const BUBBLE_PATH = 'M54 32a22 22 0 0 1 0 44H36a4 4 0 0 1-4-4V54a22 22 0 0 1 22-22z';
const KEY_CENTERS = [
  [44.5, 46],
  [54, 46],
  [63.5, 46],
  [44.5, 55.5],
  [54, 55.5],
  [63.5, 55.5],
  [54, 65],
];

/** The app's icon on a disc. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="18 18 72 72">
      <Circle cx={54} cy={54} r={36} fill={BRAND_COLORS.wine} />
      <Path d={BUBBLE_PATH} fill={BRAND_COLORS.white} />
      {KEY_CENTERS.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={3.3} fill={BRAND_COLORS.wine} />
      ))}
    </Svg>
  );
}
