import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeLocation } from "../fakes/fakeLocation";
import { DEFAULT_ORIGIN, offsetPoint } from "../support/shapes";
import { startTestApp } from "../support/startTestApp";

const HOUR_MS = 3_600_000;

async function startLocation(overrides) {
  const { platform, stores } = await startTestApp(createTestPlatform({ location: createFakeLocation(overrides) }));
  jest.useFakeTimers();
  return { platform, receiver: platform.location, getState: stores.location.getState };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function startWatching(overrides) {
  const context = await startLocation(overrides);
  await context.getState().requestAccess();
  return { ...context, releaseWatch: context.getState().holdWatch() };
}

afterEach(() => jest.useRealTimers());

test("locate resolves with the first current fix, and then stops watching", async () => {
  const { receiver, getState } = await startLocation();
  const fixPromise = getState().locate();
  await advanceTime();

  receiver.emitFix({ ...offsetPoint(5000, 0), timestampMs: Date.now() - HOUR_MS });
  receiver.emitFix({ ...offsetPoint(9, 0), accuracyM: null });
  receiver.emitFix(DEFAULT_ORIGIN);

  expect(await fixPromise).toMatchObject(DEFAULT_ORIGIN);
  await advanceTime();
  expect(receiver.isWatching()).toBe(false);
});

test.each([
  [{ permission: "denied" }, "location_denied"],
  [{ isEnabled: false }, "location_services_off"],
])("locate with %o rejects with %s", async (overrides, expectedCode) => {
  const { getState } = await startLocation(overrides);

  await expect(getState().locate()).rejects.toMatchObject({ code: expectedCode });
});

test("locate rejects after 15 s without a fix", async () => {
  const { getState } = await startLocation();
  const onError = jest.fn();
  getState().locate().catch(onError);

  await advanceTime(14_999);
  expect(onError).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "location_timeout" }));
});

test("the system prompt shows only while permission is missing", async () => {
  const { receiver, getState } = await startLocation({ permission: "denied", promptAnswer: "granted" });

  await getState().requestAccess();
  await getState().requestAccess();

  expect([getState().access, receiver.promptCount]).toEqual(["granted", 1]);
});

test("an old approximate position is used, because the system gives no newer one", async () => {
  const { receiver, getState } = await startWatching({ permission: "coarse" });

  receiver.emitFix({ ...DEFAULT_ORIGIN, accuracyM: 2000, timestampMs: Date.now() - 600_000 });

  expect(getState().fix).toMatchObject(DEFAULT_ORIGIN);
});

test("a phone whose clock is an hour fast gets a position from its second fix", async () => {
  const { receiver, getState } = await startWatching();

  receiver.emitFix({ ...DEFAULT_ORIGIN, timestampMs: Date.now() - HOUR_MS });
  await advanceTime(1000);
  receiver.emitFix({ ...DEFAULT_ORIGIN, timestampMs: Date.now() - HOUR_MS });

  expect(getState().hasSignal).toBe(true);
});

test("a receiver that repeats one fix has lost its signal", async () => {
  const { receiver, getState } = await startWatching();
  const fix = { ...DEFAULT_ORIGIN, timestampMs: Date.now() };

  for (let second = 0; second < 8; second++) {
    receiver.emitFix(fix);
    await advanceTime(1000);
  }

  expect(getState()).toMatchObject({ fix, hasSignal: false });
});

test("the watch stops in the background, and returns without a prompt", async () => {
  const { platform, receiver } = await startWatching();

  platform.device.setForeground(false);
  await advanceTime();
  expect(receiver.isWatching()).toBe(false);
  platform.device.setForeground(true);
  await advanceTime();

  expect([receiver.isWatching(), receiver.promptCount]).toEqual([true, 0]);
});

test("notices location services being switched off and on", async () => {
  const { receiver, getState } = await startWatching();

  receiver.isEnabled = false;
  await advanceTime(6000);
  expect(getState().access).toBe("servicesOff");
  receiver.isEnabled = true;
  await advanceTime(6000);

  expect([getState().access, receiver.isWatching()]).toEqual(["granted", true]);
});

test("a watch that fails to start is tried again", async () => {
  const { receiver, getState } = await startLocation();
  jest.spyOn(receiver, "watchPosition").mockRejectedValueOnce(new Error("request rejected"));
  await getState().requestAccess();

  getState().holdWatch();
  await advanceTime(6000);

  expect(receiver.isWatching()).toBe(true);
});
