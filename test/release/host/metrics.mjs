// The host performs no layout: every view measures as one of these rectangles.
export const WINDOW_FRAME = { x: 0, y: 0, width: 393, height: 852 };
export const VIEWPORT_FRAME = { ...WINDOW_FRAME, height: 600 };
export const ROW_FRAME = { ...WINDOW_FRAME, height: 64 };
export const SAFE_AREA_INSETS = { top: 40, right: 0, bottom: 24, left: 0 };
