import { device, kill, type OfferedFile } from './device';

export type Services = typeof import('@/services');

/** Kills the running app, if any, and starts a new one on the same device. */
export async function launch(): Promise<Services> {
  kill();
  jest.resetModules();
  const services = jest.requireActual<Services>('@/services');
  await services.startServices();
  await services.whenRecovered();
  return services;
}

/** Has the user pick these files in the system picker. */
export async function pick(app: Services, ...files: OfferedFile[]): Promise<import('@/services').IncomingFile[]> {
  device.pickerAnswers.push(files);
  const outcome = await app.pickDeviceFiles({ multiple: true });
  if (outcome.kind !== 'picked') throw new Error(`The pick was ${outcome.kind}`);
  return outcome.value;
}

export async function pickAndImport(app: Services, ...files: OfferedFile[]): ReturnType<Services['importFiles']> {
  return app.importFiles(await pick(app, ...files));
}

/** Lets the app run until the condition holds. */
export async function until(condition: () => unknown): Promise<void> {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 2));
}
