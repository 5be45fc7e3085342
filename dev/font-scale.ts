import { Dimensions } from 'react-native';

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/** react-native-web drops a text's scaling props, so they are read from its React element. */
function findMaxScale(element: HTMLElement): number {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let fiber: Fiber | null = hostFiber; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Enlarges the preview's text as a phone's accessibility setting would. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  const scaledElements = new WeakSet<HTMLElement>();

  function scaleText(element: HTMLElement): void {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const scale = Math.min(fontScale, findMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }

  const observer = new MutationObserver(() =>
    document.body.querySelectorAll<HTMLElement>('[dir], [dir] span').forEach(scaleText),
  );
  observer.observe(document.body, { childList: true, subtree: true });
}
