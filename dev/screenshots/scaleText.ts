interface ReactNodeRecord {
  return: ReactNodeRecord | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/**
 * Runs in the page. Multiplies the font size and line height of all present and future text by `fontScale`,
 * as a phone's text size setting does. react-native-web drops the props that limit the scale,
 * so they are read from React's record of the element.
 */
export function scaleText(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  const observer = new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    for (const element of elements.filter((candidate) => !scaledElements.has(candidate))) {
      let scale = fontScale;
      let record: ReactNodeRecord | null | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber$'),
      )?.[1];
      for (; record; record = record.return) {
        const props = record.memoizedProps;
        scale = Math.min(scale, props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier || scale);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      scaledElements.add(element);
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
  // The first mutation scales the present text.
  document.body.append(document.createComment('scaled'));
}
