import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { samplePath } from './pdfs';

type Offered = string[] | { name: string; mimeType: string; buffer: Buffer }[];

const startingWith = (text: string): RegExp => new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);

/** The app as a user meets it: by roles and by the words on its controls. */
export class Pagefold {
  constructor(readonly page: Page) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByLabel(name, { exact: true }).and(this.page.locator('input, textarea'));
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A row of Files or of the recent outputs, by its name and, if given, its page count. */
  row(name: string, pages = ''): Locator {
    return this.button(startingWith(`${name}, ${pages}`));
  }

  /** A row with a tick, by the start of its name. */
  tickRow(name: string): Locator {
    return this.page.getByRole('checkbox', { name: startingWith(name) });
  }

  /** An item of Merge, or the row of an import. */
  item(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** The names of the rows that are drawn, from top to bottom. Recycled rows lie in no order in the page. */
  async listed(): Promise<string[]> {
    const names = await this.button(/^More actions for /).evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((button) => button.ariaLabel ?? ''),
    );
    return names.map((name) => name.replace('More actions for ', ''));
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async tab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async tickPages(...pages: number[]): Promise<void> {
    for (const page of pages) await this.page.getByRole('checkbox', { name: `Page ${page}`, exact: true }).click();
  }

  /** Taps a button that opens the system's picker, and answers it. */
  async pick(button: string | RegExp, files: Offered | string): Promise<void> {
    const opened = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await opened).setFiles(files);
  }

  async importFiles(files: Offered): Promise<void> {
    await this.tab('Files');
    await this.pick('Import', files);
    await expect(this.text(`${files.length} imported`)).toBeVisible();
    await this.tap('Dismiss');
  }

  importSamples(...files: string[]): Promise<void> {
    return this.importFiles(files.map(samplePath));
  }

  async menu(name: string, action: string): Promise<void> {
    await this.tap(`More actions for ${name}`, action);
  }

  /** Opens a tool that takes one PDF, and picks one from the device. */
  async openTool(tool: string, path: string): Promise<void> {
    await this.tab('Tools');
    await this.tap(tool, 'Choose PDF');
    await this.pick(/^From device/, [path]);
    await expect(this.button('Change')).toBeVisible();
  }

  async openMerge(...paths: string[]): Promise<void> {
    await this.tab('Tools');
    await this.tap('Merge');
    await this.pick('Add PDF', paths);
    await expect(this.text(startingWith(`${paths.length} file`))).toBeVisible();
  }

  async enter(field: string, text: string): Promise<void> {
    await this.field(field).fill(text);
    await this.field(field).press('Enter');
  }

  async lockWith(password: string): Promise<void> {
    await this.field('Password').fill(password);
    await this.field('Confirm password').fill(password);
    await this.tap('Lock');
  }

  async expectResult(): Promise<void> {
    await expect(this.page.getByRole('heading', { name: 'Result' })).toBeVisible();
  }

  /** Shares a file from Result. With no share sheet, the browser downloads it; this is the download's path. */
  async sharedFile(name?: string): Promise<string> {
    await this.expectResult();
    const started = this.page.waitForEvent('download');
    await this.tap(name ? `Share ${name}` : 'Share');
    return (await started).path();
  }

  /** Holds the next import or job at its free-space check, until the function returned is called. */
  async holdWork(): Promise<() => Promise<void>> {
    const gate = await this.page.evaluateHandle(() => {
      const { storage } = navigator;
      const estimate = storage.estimate.bind(storage);
      const handle = { open: (): void => undefined };
      const opened = new Promise<void>((resolve) => (handle.open = resolve));
      storage.estimate = () => opened.then(estimate);
      return handle;
    });
    return () => gate.evaluate((handle) => handle.open());
  }

  /** The path of every file in the app's storage. */
  storedFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const walk = async (folder: FileSystemDirectoryHandle, prefix: string): Promise<string[]> => {
        const paths: string[] = [];
        for await (const entry of folder.values()) {
          if (entry.kind === 'file') paths.push(prefix + entry.name);
          else paths.push(...(await walk(entry as FileSystemDirectoryHandle, `${prefix}${entry.name}/`)));
        }
        return paths;
      };
      return walk(await navigator.storage.getDirectory(), '');
    });
  }
}

/** Every test starts on a fresh install, and fails on an uncaught error or a request that leaves the origin. */
export const test = base.extend<{ app: Pagefold }>({
  app: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error)));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') faults.push(`A request went to ${request.url()}`);
    });
    await page.goto('/');
    await provide(new Pagefold(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
