// Makes a screen under another keep its layout, as it does on a phone.

// React Navigation's web stack sets `display: none`. FlashList then measures every card as 0 px
// high, and mounts the whole Library to fill its window.
const COVERED_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }
`;

export function keepCoveredScreensLaidOut() {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_CSS;
  document.head.append(style);
}
