export const BAND_OPACITY = 0.28;

/** The two kinds of limit differ in their dashes as well as their colour. */
export const LIMIT_LOOKS = {
  warning: { name: 'Warning limit', ink: 'warningFill', dashes: [3, 3] },
  critical: { name: 'Critical limit', ink: 'criticalFill', dashes: [8, 3] },
};

/** Words on a chart grow with the phone's text size only this far. */
export const LARGEST_TEXT_SCALE = 1.3;
