import { createTodayStore } from '@/stores/today-store';
import { createFakeCoreServices } from '@/test/fakes/fake-core-services';

const MINUTE_MS = 60_000;

function startTodayStore(datetime: string) {
  const { clock, appLifecycle } = createFakeCoreServices();
  clock.setTime(datetime);
  const todayStore = createTodayStore({ clock, appLifecycle });
  const stopTracking = todayStore.getState().startTracking();
  const advanceTime = (durationMs: number): void => {
    clock.advanceTime(durationMs);
    jest.advanceTimersByTime(durationMs);
  };
  return { todayStore, clock, appLifecycle, advanceTime, stopTracking };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('changes the date at local midnight', () => {
  const { todayStore, advanceTime } = startTodayStore('2027-01-12T23:59:30');

  advanceTime(29_999);
  expect(todayStore.getState().today).toBe('2027-01-12');

  advanceTime(1);
  expect(todayStore.getState().today).toBe('2027-01-13');
});

test('changes the date when the app resumes the next morning', () => {
  const { todayStore, clock, appLifecycle } = startTodayStore('2027-01-12T22:00');

  clock.setTime('2027-01-13T07:00');
  appLifecycle.setActive(true);

  expect(todayStore.getState().today).toBe('2027-01-13');
});

test('follows a time zone change within a minute', () => {
  const { todayStore, clock, advanceTime } = startTodayStore('2027-01-12T12:00');

  clock.timeZone = 'Asia/Kathmandu';
  advanceTime(MINUTE_MS);

  expect(todayStore.getState().timeZone).toBe('Asia/Kathmandu');
});

test('notifies no subscriber while the date and the time zone stay the same', () => {
  const { todayStore, advanceTime } = startTodayStore('2027-01-12T12:00');
  const listener = jest.fn();
  todayStore.subscribe(listener);

  advanceTime(5 * MINUTE_MS);

  expect(listener).not.toHaveBeenCalled();
});

test('leaves no timer after it is stopped', () => {
  const { appLifecycle, stopTracking } = startTodayStore('2027-01-12T12:00');

  stopTracking();
  appLifecycle.setActive(true);

  expect(jest.getTimerCount()).toBe(0);
});
