/** Colours that carry a meaning. Each keeps a contrast of 4.5 on the page, a panel and its own wash. */
export type Tone = 'ink' | 'muted' | 'accent' | 'good' | 'caution' | 'danger';

export interface Palette extends Record<Tone, string> {
  dark: boolean;
  page: string;
  panel: string;
  line: string;
  /** Laid over whatever is being pressed. */
  pressed: string;
  /** Behind a sheet or a dialog. */
  scrim: string;
  /** A faint ground for each tone. */
  wash: Record<Tone, string>;
}

export const LIGHT: Palette = {
  dark: false,
  page: '#FFFFFF',
  panel: '#F6F8FA',
  line: '#E3E7EB',
  ink: '#10161C',
  muted: '#52616E',
  accent: '#0A6DB0',
  good: '#1E7234',
  caution: '#8F5400',
  danger: '#BE2323',
  pressed: '#10161C14',
  scrim: '#10161C80',
  wash: {
    ink: '#EEF1F4',
    muted: '#EEF1F4',
    accent: '#E9F2F9',
    good: '#E9F1EB',
    caution: '#F6EFE3',
    danger: '#F9E9E9',
  },
};

export const DARK: Palette = {
  dark: true,
  page: '#000000',
  panel: '#15181C',
  line: '#2C3136',
  ink: '#F2F4F6',
  muted: '#93A0AC',
  accent: '#4DB2F5',
  good: '#5CCB78',
  caution: '#F2AE3D',
  danger: '#FF7B72',
  pressed: '#F2F4F61F',
  scrim: '#2C3136B3',
  wash: {
    ink: '#1E2227',
    muted: '#1E2227',
    accent: '#0B1B26',
    good: '#0D1E12',
    caution: '#231909',
    danger: '#241110',
  },
};
