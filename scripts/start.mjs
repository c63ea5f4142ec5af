import { installPackages, run } from './shell.mjs';

installPackages();
// With no terminal there is nobody to open a browser or a debugger window for.
const unattended = process.stdout.isTTY ? {} : { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' };
run('expo', ['start', '--web', ...process.argv.slice(2)], unattended);
