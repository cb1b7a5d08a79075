import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { useOverlayStack } from '@/components/overlay/overlayStack';
import { allDocuments, eraseEverything, updateSettings, useSettings } from '@/services';
import { device, sample } from '@/testing/phone/device';
import { offer } from '@/testing/phone/providers';

import PagefoldApp from './App';

// The first import compiles the engine, which is slow with a cold cache.
configure({ asyncUtilTimeout: 50_000 });
jest.setTimeout(180_000);

// Metro bundles these two from their source, which is where their worklets are made.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));

// Stands in for 500 MB of input.
const mockLimits = { mergeWarningBytes: 500 * 1024 * 1024 };
jest.mock('@/constants/limits', () =>
  Object.defineProperty({ ...jest.requireActual('@/constants/limits') }, 'MERGE_WARNING_BYTES', {
    get: () => mockLimits.mergeWarningBytes,
  }),
);

async function tap(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await act(async () => void fireEvent.press(button));
  }
}
const openTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function pick(button, ...files) {
  device.pickerAnswers.push(files.map((file) => sample(file)));
  await tap(button);
}

async function openTool(tool, file) {
  await tap(tool, 'Choose PDF');
  await pick('From device', file);
  await sees('Change');
}

let backHandlers;
const pressSystemBack = () => act(async () => void [...backHandlers].reverse().some((handler) => handler()));

beforeEach(async () => {
  backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest
    .spyOn(Linking, 'addEventListener')
    .mockReturnValue({ remove() {} })
    .mockClear();
  render(<PagefoldApp />);
  await sees('Recent outputs');
});

afterEach(async () => {
  cleanup();
  useOverlayStack.setState({ entries: [] });
  await eraseEverything();
  await updateSettings({ defaultPageSize: 'A4', keepOriginals: true });
});

test('Tools shows the four tools, and Files starts empty', async () => {
  for (const name of ['Merge', 'Split / Extract', 'Delete Pages', 'Lock / Unlock']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
  openTab('Files');
  await sees('No PDFs yet');
  expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
});

test('Files lists what was imported and says what became of the rest', async () => {
  openTab('Files');
  await pick('Import', 'two-pages.pdf', 'login-page.pdf', 'locked-packed.pdf');
  await sees("2 imported, 1 couldn't be read");
  await sees(/^It is a web page/);
  await sees(/^2 pages · /);
  await sees(/^Locked · /);
  await tap('Details');
  await sees('All (3)');
});

test('a picker that fails says so, and the next pick works', async () => {
  openTab('Files');
  device.pickerAnswers.push('reject');
  await tap('Import');
  await sees("The picker couldn't be opened");
  await pick('Import', 'two-pages.pdf');
  await sees('1 imported');
});

test('a folder is reviewed with every PDF ticked', async () => {
  const { bytes } = sample('two-pages.pdf');
  device.pickerAnswers.push({ folder: { '14.pdf': bytes, '4.pdf': bytes, 'May/1.pdf': bytes, Private: null } });
  openTab('Files');
  await tap('Add folder');
  await sees(/^1 subfolder could not be opened/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  fireEvent.press(screen.getByRole('checkbox', { name: '14.pdf' }));
  await tap('Import 2 PDFs');
  await sees('2 imported');
  expect(allDocuments().map(({ name }) => name)).toEqual(['4', '1']);
});

test('"Open with" imports the file, then offers Preview and the tools', async () => {
  const { uri } = offer(sample('three-pages.pdf'), 'open-with');
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: uri })));
  await sees('Use in Lock');
  await tap('Preview');
  expect(screen.UNSAFE_getByType('Pdf').props.source.uri).toContain(allDocuments()[0].uri);
});

test('the system Back closes a menu before it leaves the screen', async () => {
  await tap('Lock / Unlock', 'Choose PDF');
  await sees('From device');
  await pressSystemBack();
  expect(screen.queryByText('From device')).toBeNull();
  await sees('Start with a PDF');
});

test('Merge reorders and removes by screen-reader actions, and Result shares the output', async () => {
  await tap('Merge');
  await pick('Add PDF', 'two-pages.pdf', 'three-pages.pdf', 'five-pages.pdf');
  const actOn = async (label, title) => {
    const row = await screen.findByLabelText(label);
    const { name } = row.props.accessibilityActions.find((action) => action.label === title);
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  };
  await actOn(/^3 of 3, five-pages/, 'Move to top');
  await actOn(/^2 of 3, two-pages/, 'Remove');
  expect(screen.getByLabelText(/^1 of 2, five-pages/)).toBeOnTheScreen();
  type('Output name', 'Pack');
  await tap('Merge');

  await sees('Your PDFs are merged');
  await sees(/^8 pages · /);
  await tap('Share');
  await waitFor(() => expect(device.shared).toMatchObject([{ name: 'Pack.pdf', mimeType: 'application/pdf' }]));
  device.canShare = false;
  await tap('Share');
  await sees('Sharing is not available on this device');
});

test('Merge takes a drag, warns of large inputs and shows a lack of space', async () => {
  await tap('Merge');
  mockLimits.mergeWarningBytes = 1024;
  await pick('Add PDF', 'two-pages.pdf', 'three-pages.pdf');
  await sees('These files add up to more than 1 KB. The device may run out of memory.');
  await act(async () => screen.UNSAFE_getAllByProps({ activationDistance: 16 })[0].props.onDragEnd({ from: 0, to: 1 }));
  expect(screen.getByLabelText(/^2 of 2, two-pages/)).toBeOnTheScreen();

  device.disk.capacity = 0;
  await tap('Merge');
  await sees('Not enough space');
  expect(allDocuments()).toHaveLength(2);
});

test('the chooser numbers files in the order tapped', async () => {
  openTab('Files');
  await pick('Import', 'two-pages.pdf', 'three-pages.pdf');
  await sees('2 imported');
  openTab('Tools');
  await tap('Merge', 'From Files');
  fireEvent.press(screen.getByRole('checkbox', { name: /^three-pages/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /^two-pages/ }));
  expect(screen.getByHintText('Number 1 in the order')).toHaveAccessibleName(/^three-pages/);
  await tap('Add 2 PDFs');
  expect(screen.getByLabelText(/^1 of 2, three-pages/)).toBeOnTheScreen();
});

test('the editor asks before dropping text, and hands its page to Merge', async () => {
  await tap('Merge', 'New text page');
  type('Title (optional)', 'Cover');
  type('Body', 'Cover note');
  await tap('Back', 'Keep editing', 'Create');
  expect(await screen.findByLabelText(/^1 of 1, Cover, 1 page/)).toBeOnTheScreen();
});

test('Split names a bad token, then lists every output', async () => {
  await openTool('Split / Extract', 'ten-pages.pdf');
  await tap('Custom ranges');
  type('Page ranges', '1-3,12');
  await sees('12 is out of range. This PDF has 10 pages.');
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  type('Page ranges', '1-3,10');
  await tap('Run');
  await sees('ten-pages_part2');
});

test('Delete Pages refuses to delete every page, then deletes some', async () => {
  await openTool('Delete Pages', 'three-pages.pdf');
  await tap('Select all', 'Delete 3 pages');
  await sees('A PDF needs at least one page');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Page 2' }));
  await tap('Delete 2 pages', 'Delete');
  await sees('three-pages_edited');
  await sees(/^1 page · /);
});

test('Lock checks its passwords, and Preview asks for the right one', async () => {
  await openTool('Lock / Unlock', 'two-pages.pdf');
  type('Password', 'abcd1234');
  type('Confirm password', 'abcd1235');
  await sees("Passwords don't match");
  await tap('Show password');
  expect(screen.getByLabelText('Confirm password').props.secureTextEntry).toBe(false);
  type('Confirm password', 'abcd1234');
  await tap('Lock', 'Preview');

  type('Password', 'abcd1235');
  await tap('Open');
  await sees(/^Wrong password/);
  expect(screen.UNSAFE_queryByType('Pdf')).toBeNull();
  type('Password', 'abcd1234');
  await tap('Open');
  await waitFor(() => expect(screen.UNSAFE_getByType('Pdf').props.password).toBe('abcd1234'));
});

test('Unlock refuses a wrong password and offers no recovery', async () => {
  await openTool('Lock / Unlock', 'locked-aes128.pdf');
  await tap('Forgot password');
  await sees('Recovery is not possible');
  type('Current password', 'wrong');
  await tap('Unlock');
  await sees(/^Wrong password/);
  type('Current password', 'abcd1234');
  await tap('Unlock');
  await sees('locked-aes128_unlocked');
});

test('Settings saves each choice, and shows a save that failed', async () => {
  openTab('Settings');
  await tap('Letter');
  expect(useSettings.getState().defaultPageSize).toBe('Letter');

  device.beforeCall = () => {
    throw new Error('Storage is busy');
  };
  fireEvent.press(screen.getByRole('switch'));
  await sees("The setting couldn't be saved");
  device.beforeCall = undefined;
  expect(screen.getByRole('switch')).toBeChecked();
});
