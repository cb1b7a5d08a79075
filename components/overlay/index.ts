export { presentMenu, type MenuEntry } from './menu';
export { OverlayHost } from './OverlayHost';
export { presentOverlay, useOverlayOpen } from './overlayStack';
export { askToProceed } from './questions';
export { BottomSheet, CenterDialog, FullSheet } from './surfaces';
