import type { TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** Returns the scaling limit of the `Text` that rendered `element`. Only React's props hold it. */
function getMaxScale(element: HTMLElement): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let ancestor = fiber?.return; ancestor; ancestor = ancestor.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = ancestor.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates Android's text size setting, which react-native-web lacks. */
export function emulateFontScale(fontScale: number): void {
  function scaleText(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        const size = element.style[property];
        if (!size.endsWith('px')) continue;
        element.style[property] = `calc(${size} * ${Math.min(fontScale, getMaxScale(element))})`;
      }
    }
  }

  new MutationObserver(scaleText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
