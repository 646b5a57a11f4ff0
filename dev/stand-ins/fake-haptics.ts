import type { HapticEffect, Haptics } from '@/types/device.types';

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => playedEffects.push(effect) };
}
