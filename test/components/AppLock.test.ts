import { AppLock } from '../../src/components/appLock/AppLock';
import type { AuthenticationResult } from '../../src/device/screenLock';

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };
const MINUTE_MS = 60_000;

const screenLock = {
  authenticateOwner: jest.fn<Promise<AuthenticationResult>, []>(),
  isSystemDialogOpen: jest.fn<boolean, []>(),
};
let lock: AppLock;

function leaveFor(durationMs: number, delaySeconds: number) {
  lock.handleAppState('background', delaySeconds);
  jest.advanceTimersByTime(durationMs);
  lock.handleAppState('active', delaySeconds);
}

beforeEach(async () => {
  jest.useFakeTimers();
  screenLock.authenticateOwner.mockResolvedValue('confirmed');
  screenLock.isSystemDialogOpen.mockReturnValue(false);
  lock = new AppLock(screenLock);
  await lock.unlockApp(PROMPT);
});
afterEach(() => jest.useRealTimers());

test.each([
  [0, 0, false],
  [60, MINUTE_MS - 1, true],
  [60, MINUTE_MS, false],
])('with a delay of %i s and %i ms away, isUnlocked is %s', (delaySeconds, absenceMs, expected) => {
  leaveFor(absenceMs, delaySeconds);

  expect(lock.getState().isUnlocked).toBe(expected);
});

test.each([
  [4, true],
  [5, false],
])('after %i minutes in a system dialog, isUnlocked is %s', (minutes, expected) => {
  screenLock.isSystemDialogOpen.mockReturnValue(true);

  leaveFor(minutes * MINUTE_MS, 0);

  expect(lock.getState().isUnlocked).toBe(expected);
});

test.each([-MINUTE_MS, 1000])(
  'setting the clock to %i ms after leaving still locks',
  (offsetMs) => {
    const departureTime = Date.now();
    lock.handleAppState('background', 60);
    jest.advanceTimersByTime(2 * MINUTE_MS);
    jest.setSystemTime(departureTime + offsetMs);

    lock.handleAppState('active', 60);

    expect(lock.getState().isUnlocked).toBe(false);
  },
);

test('the app switcher covers the app without locking it', () => {
  lock.handleAppState('inactive', 0);
  expect(lock.getState().isAway).toBe(true);

  lock.handleAppState('active', 0);
  expect(lock.getState()).toMatchObject({ isAway: false, isUnlocked: true });
});

test.each([
  ['cancelled', false],
  ['failed', false],
  ['noScreenLock', true],
] as const)('after the result %s, isUnlocked is %s', async (result, expected) => {
  leaveFor(0, 0);
  screenLock.authenticateOwner.mockResolvedValue(result);

  await lock.unlockApp(PROMPT);

  expect(lock.getState().isUnlocked).toBe(expected);
});

test('cancelling a prompt that is its own activity does not open it again', async () => {
  leaveFor(0, 0);
  screenLock.authenticateOwner.mockResolvedValue('cancelled');
  screenLock.isSystemDialogOpen.mockReturnValue(true);

  const attempt = lock.authenticateOwner(PROMPT);
  leaveFor(3000, 0);
  await attempt;

  expect(lock.getState().isPromptDue).toBe(false);
});
