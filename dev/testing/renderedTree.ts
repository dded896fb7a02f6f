import { screen } from '@testing-library/react-native';

interface RenderedNode {
  type: string;
  props: Record<string, unknown>;
  children: (RenderedNode | string)[] | null;
}

const READABLE_PROP_PATTERN = /^(aria-|accessibility|value$|defaultValue$|placeholder$|content$)/;

function listNodes(node: RenderedNode | string): RenderedNode[] {
  return typeof node === 'string' ? [] : [node, ...(node.children ?? []).flatMap(listNodes)];
}

function listRenderedNodes(): RenderedNode[] {
  return [screen.toJSON() ?? []].flat().flatMap(listNodes);
}

function listStringChildren({ children }: RenderedNode): string[] {
  return (children ?? []).filter((child) => typeof child === 'string');
}

/** Returns everything that a user can read or hear: text, SVG text, input values and labels. */
export function listReadableText(): string[] {
  return listRenderedNodes().flatMap((node) => [
    ...listStringChildren(node),
    ...Object.entries(node.props)
      .filter(([name, value]) => value && READABLE_PROP_PATTERN.test(name))
      .map(([, value]) => JSON.stringify(value)),
  ]);
}

/** A string outside `Text` crashes a phone, although a browser shows it. */
export function listStringsOutsideText(): string[] {
  return listRenderedNodes()
    .filter(({ type }) => type !== 'Text')
    .flatMap(listStringChildren);
}
