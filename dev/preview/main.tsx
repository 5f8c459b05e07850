import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { applyPageTheme } from './applyPageTheme';
import { createPreview } from './createPreview';
import { DesktopPage } from './DesktopPage';
import { ErrorMessage } from './ErrorMessage';
import { parsePreviewParameters } from './parsePreviewParameters';
import { PhonePage } from './PhonePage';

const wideWindowQuery = matchMedia('(min-width: 860px)');

function createPage(): ReactElement {
  try {
    const parameters = parsePreviewParameters(location.search);
    return wideWindowQuery.matches ? (
      <DesktopPage selectedScenario={parameters.scenario} />
    ) : (
      <PhonePage {...createPreview(parameters)} />
    );
  } catch (error) {
    return <ErrorMessage error={error} />;
  }
}

await applyPageTheme();
createRoot(document.getElementById('root')!).render(createPage());
wideWindowQuery.addEventListener('change', () => location.reload());
