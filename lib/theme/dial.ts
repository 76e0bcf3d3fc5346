// The app's mark: a dial of radius 48 around the origin, whose rim shows three shifts.

export const DIAL_ARCS = [
  { color: 'amber', path: 'M0 -48A48 48 0 0 1 47 10' },
  { color: 'violet', path: 'M41.1 24.7A48 48 0 0 1 5 47.7' },
  { color: 'teal', path: 'M-10.8 46.8A48 48 0 0 1 -41.1 24.7' },
] as const;

export const DIAL_HANDS = 'M0 -25V0L17 10';
