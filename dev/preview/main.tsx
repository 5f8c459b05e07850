import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { applyPageTheme } from './applyPageTheme';
import { cancelClicksAfterDrags } from './cancelClicksAfterDrags';
import { createPreview } from './createPreview';
import { DesktopPage } from './DesktopPage';
import { ErrorMessage } from './ErrorMessage';
import { parsePreviewParameters } from './parsePreviewParameters';

// In a browser, React Navigation replaces the title with the route name.
Object.defineProperty(document, 'title', { set: () => {} });
cancelClicksAfterDrags();

const wideWindowQuery = matchMedia('(min-width: 860px)');

async function createPage(): Promise<ReactElement> {
  try {
    const parameters = parsePreviewParameters(location.search);
    if (wideWindowQuery.matches) {
      return <DesktopPage selectedScenario={parameters.scenario} />;
    }
    // The page around the phone frame does not need the app's modules.
    const { PhonePage } = await import('./PhonePage');
    if (parameters.fontScale) {
      const { applyFontScale } = await import('./applyFontScale');
      applyFontScale(parameters.fontScale);
    }
    return <PhonePage {...createPreview(parameters)} />;
  } catch (error) {
    return <ErrorMessage error={error} />;
  }
}

void Promise.all([createPage(), applyPageTheme()]).then(([page]) =>
  createRoot(document.getElementById('root')!).render(page),
);
wideWindowQuery.addEventListener('change', () => location.reload());
