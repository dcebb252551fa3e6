import type {Page} from '@playwright/test';

/** Spoils events of these types on their way, so that the server refuses them. */
export async function garbleEvents(page: Page, types: string[]): Promise<void> {
  await page.route('**/outbox', route => {
    const item = route.request().postDataJSON();
    return route.continue({
      postData: types.includes(item.payload.type)
        ? {...item, payload: {...item.payload, lat: 'north'}}
        : item,
    });
  });
}
