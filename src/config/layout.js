export const GUTTER = 16;
export const GAP = 12;
export const CARD_RADIUS = 12;
export const CARD_SHADOW = '0 2px 4px rgba(0, 12, 41, 0.1)';
export const TOUCH_TARGET = 44;
export const READABLE_WIDTH = 720;
