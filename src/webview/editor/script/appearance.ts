import type { EditorAppearance } from '../messages';
import type { Line } from '../model/lines';

export function applyAppearance(root: HTMLElement, appearance: EditorAppearance): void {
  const { documentElement } = document;
  documentElement.lang = appearance.languageTag;
  documentElement.dataset.scheme = appearance.colorScheme;
  documentElement.style.fontSize = `${appearance.fontSizePixels}px`;
  for (const [name, color] of Object.entries(appearance.colors)) {
    documentElement.style.setProperty(`--${name}`, color);
  }
  document.title = appearance.label;
  root.setAttribute('aria-label', appearance.label);
  root.setAttribute('aria-placeholder', appearance.placeholder);
}

export function updatePlaceholder(root: HTMLElement, lines: readonly Line[]): void {
  const isBlank =
    lines.length === 1 &&
    lines.every(({ runs, list, alignment }) => runs.length === 0 && !list && !alignment);
  root.classList.toggle('blank', isBlank);
}
