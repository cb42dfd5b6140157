import type { TFunction } from 'i18next';
import type { StatePanelProps } from '../ui/StatePanel';

const GLYPHS = {
  alerts: 'bell-sleep-outline',
  vulnerabilities: 'shield-outline',
} as const;

/** What a list says when it has no rows. `clearFilters` is given only while some are on. */
export const emptyPanel = (
  t: TFunction,
  list: keyof typeof GLYPHS,
  clearFilters?: () => void,
): StatePanelProps =>
  clearFilters
    ? {
        glyph: 'filter-variant',
        title: t(`${list}.empty.filteredTitle`),
        body: t(`${list}.empty.filteredBody`),
        actions: [{ label: t('views.clearFilters'), onPress: clearFilters }],
      }
    : {
        glyph: GLYPHS[list],
        title: t(`${list}.empty.title`),
        body: t(`${list}.empty.body`),
      };
