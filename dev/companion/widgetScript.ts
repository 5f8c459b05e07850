// Builds and runs the iOS widget extension's script for tests.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import type {
  ResponseScriptInput,
  ResponseScriptOutput,
  SnapshotScriptInput,
} from '../../src/companion/types';
import type * as widgetScript from '../../src/companion/widgets/widgetScript';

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

type WidgetScript = typeof widgetScript;

export interface ExtensionRefresh
  extends
    Pick<ResponseScriptInput, 'nowEpochSeconds'>,
    Omit<SnapshotScriptInput, 'partJsons'> {
  /** Maps `WidgetRequest.key` to the body of each response with status 200. */
  responseBodies: Record<string, string>;
}

/** Uses a context that, like a new JSContext, has only ECMAScript globals. */
export function loadWidgetScript(source: string): WidgetScript {
  const context = createContext({});
  runInContext('delete globalThis.console', context);
  runInContext(source, context);
  return context as WidgetScript;
}

/** Calls the script as WidgetRefresher.swift does, and returns the items to store. */
export function runExtensionRefresh(
  loadScript: () => WidgetScript,
  {
    responseBodies,
    nowEpochSeconds,
    configurationJson,
    snapshotJson,
  }: ExtensionRefresh,
): { widgetSnapshot: string } & Record<string, string | null> {
  const partJsons: SnapshotScriptInput['partJsons'] = {};
  const responseJsons: Record<string, string | null> = {};
  for (const [key, body] of Object.entries(responseBodies)) {
    const inputJson = JSON.stringify({
      nowEpochSeconds,
      configurationJson,
      key,
      body,
    });
    try {
      const output: ResponseScriptOutput = JSON.parse(
        loadScript().readWidgetResponse(inputJson),
      );
      partJsons[key] = output.partJson;
      responseJsons[output.storeKey] = output.responseJson;
    } catch {
      // The extension treats an exception as a failed request.
    }
  }
  const inputJson = JSON.stringify({
    configurationJson,
    snapshotJson,
    partJsons,
  });
  return {
    ...responseJsons,
    widgetSnapshot: loadScript().joinWidgetSnapshot(inputJson),
  };
}
