// What a journey imports. docs/architecture.md describes the host.
import { test } from 'node:test';
import { Device } from './host/Device.mjs';

export { launchApp } from './host/AppDriver.mjs';
export { readRecords, seedHousehold } from './host/storedRecords.mjs';

const PLATFORMS = process.env.PLATFORM
  ? [process.env.PLATFORM]
  : ['ios', 'android'];

/** Runs `runJourney` with a new `Device` per platform. `options` are `platforms` and the `Device` options. */
export function testJourney(title, ...parameters) {
  const runJourney = parameters.pop();
  const [{ platforms = PLATFORMS, ...deviceOptions } = {}] = parameters;

  for (const platform of PLATFORMS.filter(name => platforms.includes(name))) {
    test(`${platform}: ${title}`, async () => {
      const device = new Device({ ...deviceOptions, platform });
      await runJourney(device);
      await device.settle();
    });
  }
}
