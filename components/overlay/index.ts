export { OverlayHost } from './OverlayHost';
export { presentOverlay } from './overlayStack';
export { askToProceed } from './questions';
export { BottomSheet, CenterDialog, FullSheet } from './surfaces';
