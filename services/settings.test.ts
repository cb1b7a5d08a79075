import { device } from '@/testing/phone/device';
import { launch } from '@/testing/phone/launch';

test('starts with the defaults and keeps changes across launches', async () => {
  const app = await launch();
  expect(app.useSettings.getState()).toEqual({ defaultPageSize: 'A4', keepOriginals: true, sortBy: 'date' });
  await app.updateSettings({ keepOriginals: false, sortBy: 'size' });
  expect((await launch()).useSettings.getState()).toEqual({
    defaultPageSize: 'A4',
    keepOriginals: false,
    sortBy: 'size',
  });
});

test('takes back a change that cannot be saved', async () => {
  const app = await launch();
  device.beforeCall = () => {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  };
  await expect(app.updateSettings({ keepOriginals: false })).rejects.toMatchObject({ reason: 'no-space' });
  expect(app.useSettings.getState().keepOriginals).toBe(true);
});

test('falls back to keeping originals when the stored settings are damaged', async () => {
  await (await launch()).updateSettings({ keepOriginals: false });
  for (const key of device.values.keys()) device.values.set(key, '{"keepOriginals":"no"}');
  expect((await launch()).useSettings.getState().keepOriginals).toBe(true);
});
