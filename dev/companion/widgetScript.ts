// Builds and runs the iOS widget extension's script for tests.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import type {
  WidgetScriptInput,
  WidgetScriptOutput,
} from '../../src/companion/types';

const BUILD_SCRIPT = join(__dirname, '../../scripts/build-widget-bundle.mjs');

/** Returns the source of the bundle. */
export function buildWidgetScript(): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'zometeen-widget-'));
  try {
    const outputFile = join(outputDirectory, 'widget-snapshot.js');
    execFileSync(process.execPath, [BUILD_SCRIPT, outputFile], {
      cwd: outputDirectory,
    });
    return readFileSync(outputFile, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Uses a context that, like a new JSContext, has only ECMAScript globals. */
export function evaluateWidgetScript(
  source: string,
  input: WidgetScriptInput,
): WidgetScriptOutput {
  const context = createContext({});
  runInContext('delete globalThis.console', context);
  runInContext(source, context);
  return JSON.parse(context.buildWidgetSnapshot(JSON.stringify(input)));
}
