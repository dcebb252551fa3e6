import type {Locator, Page} from '@playwright/test';

export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', {name, exact: true});

export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name, exact: true}).click();

export const tile = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name});

export const answerDialog = (page: Page, answer: string) =>
  press(page.getByRole('alertdialog'), answer);

/** Types each value into the field with that label. */
export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

export async function signIn(
  page: Page,
  {email, password}: {email: string; password: string},
) {
  await fillIn(page, {'E-mail': email, Password: password});
  await press(page, 'Sign in');
}

/** From Settings. */
export async function logOut(page: Page) {
  await press(page, 'Log out');
  await answerDialog(page, 'Log out');
}
