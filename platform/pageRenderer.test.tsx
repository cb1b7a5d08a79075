import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';

import { appFiles, device, documentRoot, sample } from '@/testing/phone/device';

import { fileStorage } from './fileStorage';
import { PageThumbnail, usePageSource, Viewer } from './pageRenderer';
import { SCRATCH_FOLDER } from './paths';
import { pdfEngine } from './pdfEngine';

const nativeViewer = () => screen.UNSAFE_getByType('Pdf').props;

beforeEach(async () => {
  await fileStorage.prepareFolder(SCRATCH_FOLDER);
  device.disk.place(`${documentRoot()}/locked.pdf`, sample('locked-aes256.pdf').bytes);
});

test('the viewer passes on a zoom from the buttons, but not one that came from a pinch', () => {
  const onZoomChange = jest.fn();
  const at = (zoom) => <Viewer path="a.pdf" zoom={zoom} onZoomChange={onZoomChange} />;
  render(at(1));
  expect(nativeViewer().source).toEqual({ uri: `file://${documentRoot()}/a.pdf` });

  onZoomChange.mockImplementation((zoom) => screen.rerender(at(zoom)));
  act(() => nativeViewer().onScaleChanged(2.5));
  expect(onZoomChange).toHaveBeenCalledWith(2.5);
  expect(nativeViewer().scale).toBe(1);

  screen.rerender(at(1));
  expect(nativeViewer().scale).not.toBe(1);
  expect(nativeViewer().scale).toBeCloseTo(1);
  screen.rerender(at(3));
  expect(nativeViewer().scale).toBe(3);
});

test('the viewer tries the normalised password before it reports an error', () => {
  const onError = jest.fn();
  render(<Viewer path="locked.pdf" password="ＡＢＣ1" zoom={1} onZoomChange={jest.fn()} onError={onError} />);
  act(() => nativeViewer().onError(new Error('Password required or incorrect password.')));
  expect([nativeViewer().password, onError.mock.calls.length]).toEqual(['ABC1', 0]);
  act(() => nativeViewer().onError(new Error('Password required or incorrect password.')));
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a recycled cell drops its old page at once and draws the new one by its bare path', async () => {
  const cell = (page) => (
    <PageThumbnail source={{ status: 'open', path: 'a.pdf' }} page={page} width={90} height={120} />
  );
  const drawn = () => screen.UNSAFE_queryByType('PdfView')?.props;
  render(cell(1));
  await waitFor(() => expect(drawn()).toMatchObject({ page: 0, source: `${documentRoot()}/a.pdf` }), {
    timeout: 20_000,
  });
  screen.rerender(cell(40));
  expect(drawn()).toBeUndefined();
  await waitFor(() => expect(drawn()).toMatchObject({ page: 39 }), { timeout: 20_000 });
});

test('thumbnails of a locked file come from a decrypted copy that goes on leaving', async () => {
  const { result, unmount } = renderHook(() => usePageSource('locked.pdf', 'abcd1234'));
  await waitFor(() => expect(result.current.status).toBe('open'), { timeout: 20_000 });
  expect(result.current.path).toContain(SCRATCH_FOLDER);
  expect(await pdfEngine.inspect({ path: result.current.path })).toMatchObject({ pageCount: 5, isEncrypted: false });
  unmount();
  await waitFor(() => expect(appFiles()).toEqual(['locked.pdf']), { timeout: 20_000 });
});

test('a wrong password opens no thumbnails and writes no copy', async () => {
  const { result } = renderHook(() => usePageSource('locked.pdf', 'wrong'));
  await waitFor(() => expect(result.current.status).toBe('failed'), { timeout: 20_000 });
  expect(appFiles()).toEqual(['locked.pdf']);
});
