/** The Inbox in Playwright. Other tabs stay mounted, so text is looked for only where it is exposed. */
export function inboxOf(page) {
  const exposed = page.locator(':not([aria-hidden="true"] *)');
  const says = text =>
    page.getByText(text).and(exposed).filter({ visible: true });

  return {
    says,
    rows: page.getByTestId('inbox-row'),
    clear: says('Nothing needs attention'),
    tap: name => page.getByRole('button', { name, exact: true }).click(),
    show: name => page.getByRole('tab', { name, exact: true }).click(),
    async swipe(row) {
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.move(x + width * 0.75, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width * 0.2, y + height / 2, { steps: 8 });
      await page.mouse.up();
    },
  };
}
