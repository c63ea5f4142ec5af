import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };

/** Builds the JavaScript that expo-widgets runs inside the iOS extension, and calls it as the extension does. */
export function buildWidgetRuntime() {
  const folder = mkdtempSync(join(tmpdir(), 'widget-runtime-'));
  const bundle = join(folder, 'runtime.js');
  const script = require.resolve('expo-widgets/scripts/build-bundle.mjs');
  execFileSync(process.execPath, [script, process.cwd(), '--bundle-output', bundle], {
    env: { ...process.env, ...QUIET_EXPO, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  const extension = createContext({});
  runInContext(readFileSync(bundle, 'utf8'), extension);
  rmSync(folder, { recursive: true });

  const call = (name) => (layout, props, environment) => {
    const code = `Date.now = () => ${Date.now()};
      globalThis.__expoWidgetLayout = (${layout});
      JSON.stringify(${name}(${JSON.stringify(props)}, ${JSON.stringify(environment)}) ?? null)`;
    return JSON.parse(runInContext(code, extension));
  };
  return { render: call('__expoWidgetRender'), press: call('__expoWidgetHandlePress') };
}
