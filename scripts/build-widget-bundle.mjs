// Bundles the snapshot builder for JavaScriptCore in the iOS widget extension.
import { basename, dirname, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const [outputArgument] = process.argv.slice(2);
if (!outputArgument) {
  console.error('Usage: node scripts/build-widget-bundle.mjs <output file>');
  process.exit(2);
}
const outputFile = resolve(outputArgument);

await build({
  root: fileURLToPath(new URL('..', import.meta.url)),
  configFile: false,
  envDir: false,
  publicDir: false,
  logLevel: 'warn',
  build: {
    target: 'ios15',
    outDir: dirname(outputFile),
    emptyOutDir: false,
    lib: {
      entry: 'src/companion/widgets/widgetScriptEntry.ts',
      name: 'ZometeenWidgetScript',
      formats: ['iife'],
      fileName: () => basename(outputFile),
    },
  },
});
