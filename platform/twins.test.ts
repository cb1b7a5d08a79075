import { Linking } from 'react-native';

import { device, sample } from '@/testing/phone/device';
import { offer } from '@/testing/phone/providers';
import { PLATFORM_CASES, runPlatformCase } from '@/testing/platformCases';

import { watchArrivals } from './arrivals';
import { cipher } from './cipher';
import { fileStorage } from './fileStorage';
import { instances } from './instances';
import { SCRATCH_FOLDER } from './paths';
import { pdfEngine } from './pdfEngine';
import { picker } from './picker';
import { shareStoredFile } from './share';

const twins = { fileStorage, picker, cipher, pdfEngine, instances, shareStoredFile, watchArrivals };

test.each(PLATFORM_CASES)('$name', async ({ name, expected }) => {
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
  const result = await runPlatformCase(name, {
    ...twins,
    scratchFolder: SCRATCH_FOLDER,
    sample: async (file) => sample(file).bytes,
    answerPicker: (answer) => device.pickerAnswers.push(answer),
    pickersOpened: () => device.pickersOpened,
    skipTime: (ms) => (now += ms),
    handOver: (file) => Linking.addEventListener.mock.lastCall[1]({ url: offer(file, 'open-with').uri }),
    lastShared: async () => device.shared.at(-1),
  }).finally(() => clock.mockRestore());
  expect(result).toEqual(expected);
  expect(device.openHandles).toBe(0);
});
