import { device, sample } from '@/testing/phone/device';
import { expectTidy } from '@/testing/phone/faults';
import { launch, until } from '@/testing/phone/launch';
import { offer } from '@/testing/phone/providers';

const openedWith = (name) => offer(sample('two-pages.pdf', { name }), 'open-with').uri;

async function launchWith(initialUrl) {
  const app = await launch();
  const { Linking } = jest.requireActual('react-native');
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const imports = [];
  const listen = () => app.watchArrivals({ onFiles: (files) => imports.push(app.importFiles(files)) });
  listen();
  const send = (url) => Linking.addEventListener.mock.lastCall[1]({ url });
  const namesAfter = async (count) => {
    await until(() => imports.length >= count);
    return (await Promise.all(imports)).flat().map(({ name }) => name);
  };
  return { app, listen, send, namesAfter };
}

test('imports the file of a cold start once, then those that come while running', async () => {
  const { app, listen, send, namesAfter } = await launchWith(openedWith('Cold start.pdf'));
  listen();
  await namesAfter(1);
  send(openedWith('Running.pdf'));
  expect(await namesAfter(2)).toEqual(['Cold start', 'Running']);
  expectTidy(app);
});

test('ignores links, and paths that the system did not hand over', async () => {
  const { send, namesAfter } = await launchWith('pagefold://expo-development-client');
  device.disk.place('/shared/private.pdf', sample('three-pages.pdf').bytes);
  send('file:///shared/private.pdf');
  send(openedWith('Real.pdf'));
  expect(await namesAfter(1)).toEqual(['Real']);
});

test.each([1, 2, 60, 110, 111, 112, 113, 114, 115, 116, 500])(
  'a name that climbs %d folders writes nothing outside',
  async (depth) => {
    const { app, namesAfter } = await launchWith(openedWith(`${'../'.repeat(depth)}x.pdf`));
    expect(await namesAfter(1)).toHaveLength(1);
    expect([...device.disk.files.keys()]).toHaveLength(1);
    expectTidy(app);
  },
);

test('a name of the longest length that a file can have is kept', async () => {
  const { namesAfter } = await launchWith(openedWith(`${'n'.repeat(251)}.pdf`));
  expect(await namesAfter(1)).toEqual(['n'.repeat(120)]);
});
