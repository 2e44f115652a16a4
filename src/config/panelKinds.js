/** The ways a panel can draw its reading, in the order the editor offers them. */
export const PANEL_KINDS = [
  { kind: 'gaugeArc', name: 'Arc', icon: 'gauge' },
  { kind: 'gaugeBar', name: 'Bar', icon: 'poll' },
  { kind: 'gaugeRing', name: 'Ring', icon: 'chart-donut' },
  { kind: 'value', name: 'Value', icon: 'numeric' },
  { kind: 'chart', name: 'Chart', icon: 'chart-line' },
];
