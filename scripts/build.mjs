import { installPackages, run } from './shell.mjs';

const BUILDS = {
  web: { args: ['--platform', 'web', '--output-dir', 'dist'] },
  test: { args: ['--platform', 'web', '--output-dir', 'build/test'], env: { DEBUG_PANEL: '1' } },
  phones: { args: ['--platform', 'ios', '--platform', 'android', '--output-dir', 'build/phones'] },
};

const [name, ...more] = process.argv.slice(2);
// Hermes's compiler has no build for Linux on Arm.
if (name === 'phones' && process.platform === 'linux' && process.arch === 'arm64') more.push('--no-bytecode');

installPackages();
run('expo', ['export', ...BUILDS[name].args, ...more], { EXPO_UNSTABLE_HEADLESS: '1', ...BUILDS[name].env });
