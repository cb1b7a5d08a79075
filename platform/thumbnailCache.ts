interface Picture {
  readonly width: number;
  readonly height: number;
}

const PIXEL_BUDGET = 12_000_000;

/** In memory only, oldest use first. Phones leave it empty, since their native view draws from the file. */
const pictures = new Map<string, Picture>();
let pixelCount = 0;

function drop(key: string, picture: Picture): void {
  pictures.delete(key);
  pixelCount -= picture.width * picture.height;
}

export const thumbnailCache = {
  /** `variant` tells a file's pictures apart, by page and size. */
  get<T extends Picture>(path: string, variant: string): T | undefined {
    const key = `${path}#${variant}`;
    const picture = pictures.get(key);
    if (picture && pictures.delete(key)) pictures.set(key, picture);
    return picture as T | undefined;
  },

  set(path: string, variant: string, picture: Picture): void {
    const key = `${path}#${variant}`;
    if (pictures.has(key)) return;
    pictures.set(key, picture);
    pixelCount += picture.width * picture.height;
    for (const [oldestKey, oldest] of pictures) {
      if (pixelCount <= PIXEL_BUDGET) break;
      drop(oldestKey, oldest);
    }
  },

  forget(path: string): void {
    for (const [key, picture] of pictures) if (key.startsWith(`${path}#`)) drop(key, picture);
  },
};
