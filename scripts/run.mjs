import { installPackages, run } from './shell.mjs';

installPackages();
run('tsx', process.argv.slice(2));
