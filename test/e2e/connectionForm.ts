import { LOGINS } from '../../dev/logins';

/** The connection form, as a person uses it. */
export function connectionForm(page) {
  const field = label => page.getByLabel(label, { exact: true });
  const button = name => page.getByRole('button', { name, exact: true });

  async function fill(title, values) {
    const { url, username, password } = {
      ...LOGINS[title.toLowerCase()].readonly,
      ...values,
    };
    await field(`${title} URL`).fill(url);
    await field(`${title} username`).fill(username);
    await field(`${title} password`).fill(password);
  }

  return {
    field,
    button,
    fill,
    press: name => button(name).click(),
    says: (endpoint, text) =>
      page.getByTestId(`${endpoint}-test`).getByText(text, { exact: true }),
  };
}
