export const BRAND_COLORS = { navy: '#10233F', yellow: '#FFC629', blue: '#1F4FBF' } as const;

/**
 * The Putlog mark: a P made of a standard, a bay and a brace. Stroke each SVG path in navy, with
 * round caps and joins and no fill, on a yellow square of `size` with `cornerRadius`.
 */
export const BRAND_MARK = {
  size: 64,
  cornerRadius: 15,
  strokes: [
    { path: 'M21 50V15H45V35H21', width: 5 },
    { path: 'M21 35L45 15', width: 3.5 },
  ],
} as const;
