import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/config/theme';

const WIDTH = 320;
const HEIGHT = 140;
const ROOF_HEIGHT = 21;

interface House {
  x: number;
  width: number;
  /** The y coordinate of the top of the walls. */
  top: number;
  hasGable: boolean;
  color: string;
  /** Indexes into `WINDOWS`. */
  litWindows: number[];
}

const HOUSES: House[] = [
  { x: -2, width: 52, top: 40, hasGable: true, color: BRAND_COLORS.brick, litWindows: [3] },
  { x: 51, width: 48, top: 13, hasGable: false, color: BRAND_COLORS.rose, litWindows: [3] },
  { x: 104, width: 54, top: 43, hasGable: true, color: BRAND_COLORS.wine, litWindows: [0] },
  { x: 163, width: 50, top: 33, hasGable: false, color: BRAND_COLORS.clay, litWindows: [1, 2] },
  { x: 218, width: 48, top: 23, hasGable: true, color: BRAND_COLORS.gold, litWindows: [0] },
  { x: 271, width: 51, top: 39, hasGable: false, color: BRAND_COLORS.brick, litWindows: [1, 2] },
];

/** Offsets from the middle of the top of the walls. */
const WINDOWS = [
  { x: -13, y: 11 },
  { x: 4, y: 11 },
  { x: -13, y: 33 },
  { x: 4, y: 33 },
];

function HouseShape({ x, width, top, hasGable, color, litWindows }: House): ReactNode {
  const middle = x + width / 2;
  const peak = hasGable ? top - ROOF_HEIGHT : top;
  return (
    <G>
      <Path
        d={`M${x} ${HEIGHT}V${top}L${middle} ${peak}L${x + width} ${top}V${HEIGHT}z`}
        fill={color}
        stroke={color}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {WINDOWS.map((offset, index) => (
        <Rect
          key={index}
          x={middle + offset.x}
          y={top + offset.y}
          width={9}
          height={13}
          rx={3}
          fill={litWindows.includes(index) ? BRAND_COLORS.cream : BRAND_COLORS.white}
        />
      ))}
    </G>
  );
}

/** A row of houses that fills its parent, cropped at the bottom if the parent is too low. */
export function Skyline(): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMin slice"
    >
      {HOUSES.map((house) => (
        <HouseShape key={house.x} {...house} />
      ))}
    </Svg>
  );
}
