// These functions run in the browser, so they cannot refer to anything outside their own bodies.

/** Lists the controls under 44 dp, and the texts that are translation keys or hold a placeholder. */
export function listDefects(): string[] {
  const selectVisible = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  const smallControls = selectVisible(
    '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]',
  ).flatMap(control => {
    const { offsetWidth, offsetHeight } = control as HTMLElement;
    return Math.min(offsetWidth, offsetHeight) < 44
      ? [
          `"${control.ariaLabel ?? control.textContent}" is ${offsetWidth} × ${offsetHeight} dp`,
        ]
      : [];
  });
  const untranslatedTexts = selectVisible('[dir]')
    .map(element => element.textContent ?? '')
    .filter(text => /^[a-z]\w+([.:]\w+)+$|\{\{/.test(text))
    .map(text => `"${text}" is not translated`);
  return [...smallControls, ...untranslatedTexts];
}

/** Resolves once no element has been added or removed for durationMs. */
export function waitForStableDocument(durationMs: number): Promise<void> {
  return new Promise(resolve => {
    const observer = new MutationObserver(restartTimer);
    let timer: ReturnType<typeof setTimeout>;
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => resolve(observer.disconnect()), durationMs);
    }
    observer.observe(document, {
      subtree: true,
      childList: true,
    });
    restartTimer();
  });
}

/** Scrolls the topmost scroll view by most of its height. Returns false at its end. */
export function scrollDown(): boolean {
  const scrollView = document
    .elementsFromPoint(innerWidth / 2, innerHeight * 0.65)
    .find(
      element =>
        element.tagName === 'DIV' &&
        getComputedStyle(element).overflowY === 'auto',
    );
  if (
    !scrollView ||
    scrollView.scrollHeight - scrollView.scrollTop - scrollView.clientHeight <
      60
  ) {
    return false;
  }
  scrollView.scrollTop += scrollView.clientHeight * 0.9;
  return true;
}
