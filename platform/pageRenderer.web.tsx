export { CoverThumbnail, PageThumbnail, usePageSource } from './browser/thumbnails';
export { Viewer } from './browser/Viewer';
