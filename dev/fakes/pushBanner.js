const BANNER_DURATION_MS = 8000;

// System colors follow the browser's appearance, as a phone's banner would.
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 1000;
  display: grid; gap: 2px; max-width: 420px; margin: auto; padding: 12px 16px;
  border: 0; border-radius: 20px; box-shadow: 0 6px 24px -8px black;
  color-scheme: light dark; background: Canvas; color: CanvasText;
  font: 14px/19px Figtree-Medium, system-ui; text-align: left; cursor: pointer;
`;

function createTextElement(text, style) {
  const element = document.createElement('span');
  element.textContent = text;
  element.style.cssText = style;
  return element;
}

/** Draws the operating system's notification banner over the preview. */
export function showPushBanner({title, body}, onPress) {
  const banner = document.createElement('button');
  banner.setAttribute('aria-label', `Push notification: ${title}. ${body}`);
  banner.style.cssText = BANNER_STYLE;
  banner.append(
    createTextElement('Hereabouts · now', 'font-size: 12px; opacity: 0.7'),
    createTextElement(title, 'font-family: Figtree-Bold, system-ui'),
    createTextElement(body, ''),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
