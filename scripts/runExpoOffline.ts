// Runs the Expo CLI without network access. npm scripts cannot set variables portably.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // The dev server cannot serve a lazy bundle from outside its project root, which is dev/.
      EXPO_NO_METRO_LAZY: '1',
    },
  },
);
process.exitCode = status ?? 1;
