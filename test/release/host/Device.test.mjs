import assert from 'node:assert/strict';
import { launchApp, testJourney } from '../harness.mjs';

const FAULTS = [
  ['a logged warning', global => global.console.warn('Sample'), /Sample/],
  ['a logged error', global => global.console.error('Sample'), /Sample/],
  [
    'an error in a timer',
    global => global.setTimeout(() => assert.fail('Sample'), 10),
    /Sample/,
  ],
  [
    'a module without a stub',
    global => global.nativeModuleProxy.Sample,
    /Sample has no stub/,
  ],
  [
    'a method without a stub',
    global => global.nativeModuleProxy.RNShare.shareSingle(),
    /RNShare\.shareSingle has no stub/,
  ],
];

for (const [description, injectFault, expectedMessage] of FAULTS) {
  testJourney(`${description} fails the journey`, async device => {
    await launchApp(device);
    injectFault(device.runtime.global);

    await assert.rejects(device.settle(), expectedMessage);
  });
}
