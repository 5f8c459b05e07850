import { screen } from '@testing-library/react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';

function listRawTextNodes(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listRawTextNodes);
}

/** Returns each string outside a Text. React Native rejects it, and a browser does not. */
export function findRawTextNodes(): string[] {
  return [screen.toJSON() ?? []].flat().flatMap(listRawTextNodes);
}
