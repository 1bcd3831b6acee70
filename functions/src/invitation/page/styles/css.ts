/** A template tag for static CSS. Editors and Prettier recognize it by its name. */
export function css(strings: TemplateStringsArray): string {
  return strings
    .join('')
    .replace(/\/\*.*?\*\//gs, '')
    .replace(/\s*([{};])\s*/g, '$1');
}
