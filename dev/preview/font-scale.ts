import { StyleSheet, type TextProps } from 'react-native';

/** What react-native-web renders for a `Text`, a nested `Text` and a `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], span, input';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** The props of the components around `element`, innermost first. */
function listAncestorProps(element: HTMLElement): TextProps[] {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  const propsList: TextProps[] = [];
  for (let ancestor = fiber?.return; ancestor; ancestor = ancestor.return) {
    if (ancestor.memoizedProps) propsList.push(ancestor.memoizedProps);
  }
  return propsList;
}

function getMaxScale(propsList: TextProps[]): number {
  for (const { allowFontScaling, maxFontSizeMultiplier } of propsList) {
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const propsList = listAncestorProps(element);
  const scale = Math.min(fontScale, getMaxScale(propsList));
  if (scale === 1) return;
  const style = StyleSheet.flatten(propsList.find((props) => props.style)?.style);
  for (const property of ['fontSize', 'lineHeight'] as const) {
    const size = style[property];
    if (size) element.style[property] = `${size * scale}px`;
  }
}

/** Imitates Android's text size setting, which react-native-web lacks. */
export function emulateFontScale(fontScale: number): void {
  const observer = new MutationObserver(() => {
    for (const element of document.body.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      scaleText(element, fontScale);
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
