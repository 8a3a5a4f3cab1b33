export const typeScale = {
  figure: { fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400', letterSpacing: -0.25 },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: -0.15 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.05 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0 },
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 28 } as const;
export const radius = { field: 12, tile: 16, card: 22, capsule: 999 } as const;
export const size = { target: 44, button: 52, column: 560 } as const;
