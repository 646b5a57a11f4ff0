import { useCallback } from 'react';

import { formatNumber } from '@/utils/phone/format-number';

import { useDeviceRegions } from './use-device-regions';

/** Returns `formatNumber` for the device's regions. Render its result through `isolateNumber`. */
export function useFormatNumber(): (number: string) => string {
  const regions = useDeviceRegions();
  return useCallback((number) => formatNumber(number, regions), [regions]);
}
