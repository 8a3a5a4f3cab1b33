const light = {
  canvas: '#F5F4F0',
  surface: '#FFFFFF',
  fill: '#ECEAE4',
  ink: '#14171F',
  muted: '#585D69',
  outline: '#80848E',
  brand: '#1F3FD1',
  brandSoft: '#E8ECFD',
  /** On a solid brand or finding colour. */
  onSolid: '#FFFFFF',
  ok: '#0F6B3F',
  okSoft: '#E2F3E9',
  warning: '#8A5200',
  warningSoft: '#FCEFD6',
  defect: '#B8231B',
  defectSoft: '#FCE8E5',
  scrim: '#14171F73',
};

export type Palette = typeof light;

const dark: Palette = {
  canvas: '#0C0E12',
  surface: '#181B22',
  fill: '#252932',
  ink: '#F3F4F6',
  muted: '#A6ACB9',
  outline: '#757B89',
  brand: '#93A8FF',
  brandSoft: '#1D2547',
  onSolid: '#0C0E12',
  ok: '#5BD195',
  okSoft: '#12301F',
  warning: '#F3B750',
  warningSoft: '#36280D',
  defect: '#FF8D83',
  defectSoft: '#3D1916',
  scrim: '#000000A6',
};

export const palettes = { light, dark };

/** Green, amber and red mean findings and status, and nothing else. */
export type Tone = 'neutral' | 'brand' | 'ok' | 'warning' | 'defect';

export function toneColors(palette: Palette, tone: Tone): { strong: string; soft: string } {
  return tone === 'neutral'
    ? { strong: palette.muted, soft: palette.fill }
    : { strong: palette[tone], soft: palette[`${tone}Soft`] };
}
