export function requireElement<Type extends HTMLElement>(
  parent: ParentNode,
  selector: string,
): Type {
  const element = parent.querySelector<Type>(selector);
  if (!element) {
    throw new Error(`No element matches the selector "${selector}"`);
  }
  return element;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}
