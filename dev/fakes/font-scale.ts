import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const STORAGE_KEY = 'preview:font-scale';

/** The part of a React fiber that leads from a DOM element to the component that rendered it. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

/** The props of the `Text` or `TextInput` behind `element`. The DOM lacks the font scaling ones. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return undefined;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) return;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);

  if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
  if (!fontSize) return;
  element.style.fontSize = `${fontSize * multiplier}px`;
  if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    const fitRatio = element.clientWidth / element.scrollWidth;
    element.style.fontSize = `${Math.floor(fontSize * multiplier * fitRatio)}px`;
  }
}

/**
 * Applies the text size in `localStorage['preview:font-scale']` as a phone does, which
 * react-native-web cannot: `fontSize` and `lineHeight` grow, and every other length stays.
 */
export function simulateFontScale(): void {
  const fontScale = Number(localStorage.getItem(STORAGE_KEY) ?? 1);
  if (fontScale === 1) return;

  // A resize resets `fontScale`. This listener precedes those of the components.
  const reportFontScale = (): void => void (Dimensions.get('window').fontScale = fontScale);
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => {
    // react-native-web gives an input or outer text a `dir` attribute, and makes nested text a span.
    for (const element of document.querySelectorAll<HTMLElement>('[dir], span')) {
      scaleText(element, fontScale);
    }
  });
  observer.observe(document.body, { childList: true, characterData: true, subtree: true });
}
