import type { RenderedApp } from './renderApp';

/** Sends the app to the background, and brings it back `durationMs` later. */
export async function resumeApp(
  { services, updateServices }: RenderedApp,
  durationMs: number,
): Promise<void> {
  await updateServices(({ appStateMonitor }) =>
    appStateMonitor.setActive(false),
  );
  services.clock.advanceTime(durationMs);
  await updateServices(({ appStateMonitor }) =>
    appStateMonitor.setActive(true),
  );
}
