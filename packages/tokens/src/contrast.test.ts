import { describe, expect, it } from 'vitest';
import { palettes, toneColors } from '.';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  it.each(['neutral', 'brand', 'ok', 'warning', 'defect'])('keeps %s text readable', (tone) => {
    const { strong, soft } = toneColors(palette, tone);
    for (const other of [palette.canvas, palette.surface, palette.fill, palette.onSolid, soft]) {
      expect(contrast(strong, other)).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(palette.ink, soft)).toBeGreaterThanOrEqual(4.5);
  });
});
