import { resolve } from 'node:path';

/** npm runs scripts from the project's root, but a path is meant from where the user stands. */
export const userPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

export function wholeNumber(flag: string, text: string, min: number, max: number): number {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`--${flag} takes a whole number from ${min} to ${max}, not "${text}".`);
}

/** Ends with the message and the usage, rather than a stack trace. */
export function runCommand(usage: string, main: () => Promise<void>): void {
  if (process.argv.includes('--help')) return console.log(usage);
  main().catch((error: Error) => {
    console.error(`${error.message}\n\n${usage}`);
    process.exit(1);
  });
}
