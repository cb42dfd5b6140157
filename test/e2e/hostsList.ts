import type { Page } from '@playwright/test';

/** The parts of the Hosts screen. */
export const hostsList = (page: Page) => ({
  rows: page.getByTestId('host-row'),
  row: (name: string) =>
    page
      .getByTestId('host-row')
      .filter({ has: page.getByText(name, { exact: true }) }),
  search: page.getByLabel('Search hosts'),
  choice: (name: string) => page.getByRole('radio', { name, exact: true }),
  button: (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }),
  text: (text: string | RegExp) =>
    page
      .getByText(text)
      .and(page.locator(':visible:not([aria-hidden=true] *)')),
});
