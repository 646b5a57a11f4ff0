import { createContext, useContext } from 'react';

export type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

/** The layout direction of the nearest `DirectionView`. */
export function useDirection(): Direction {
  return useContext(DirectionContext);
}
