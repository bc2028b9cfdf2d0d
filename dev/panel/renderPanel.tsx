import { createRoot } from 'react-dom/client';
import type { Preview } from '../Preview';
import { Panel } from './Panel';

export function renderPanel(panelElement: HTMLElement, preview: Preview): void {
  // A new container, because `panelElement` outlives a reload of the phone's frame.
  const container = panelElement.ownerDocument.createElement('div');
  panelElement.replaceChildren(container);
  createRoot(container).render(<Panel preview={preview} />);
}
