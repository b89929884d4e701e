import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI as a release build would, and throws with its output if it fails. */
export function runExpo(args: string[]): void {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/runExpoOffline.ts', ...args], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}
