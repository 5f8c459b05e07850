import type { ReactElement } from 'react';
import { SCENARIO_GROUPS } from '../scenarios';
import type { Scenario } from '../scenarios/Scenario';
import { clearSavedRecords } from './browserStorage';

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}

interface DesktopPageProps {
  selectedScenario: Scenario;
}

/** The app runs in an iframe, so that its window has the dimensions of a phone. */
export function DesktopPage({
  selectedScenario,
}: DesktopPageProps): ReactElement {
  return (
    <div className="desktop">
      <nav className="scenarios" lang="en" aria-label="Scenarios">
        <h1>zometeen</h1>
        <p>
          Browser preview of the phone app. Selecting a scenario resets its
          stored data.
        </p>
        {Object.entries(SCENARIO_GROUPS).map(([title, scenarios]) => (
          <section key={title}>
            <h2>{title}</h2>
            {scenarios.map(scenario => (
              <a
                key={scenario.name}
                ref={scenario === selectedScenario ? scrollIntoView : null}
                href={`?scenario=${scenario.name}`}
                aria-current={scenario === selectedScenario}
                onClick={() => clearSavedRecords(scenario)}
              >
                {scenario.name}
                <small>{scenario.description}</small>
              </a>
            ))}
          </section>
        ))}
      </nav>
      <main className="phone">
        <iframe title="Zometeen" src={location.href} />
      </main>
    </div>
  );
}
