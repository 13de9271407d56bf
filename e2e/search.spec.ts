import { PARACETAMOL, PHARMACY, RESTAURANT, SECOND_PHARMACY } from './support/demoData';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

test('one misspelled search shows which pharmacies have a medicine', async ({ openApp, server }) => {
  const page = await openApp('/', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.getByRole('button', { name: 'A dish, a medicine or a store' }).click();

  await page.getByRole('searchbox').fill('paracetmol 500');

  const results = page.getByRole('button', { name: new RegExp(`^${PARACETAMOL.name} `) });
  await expect(results.first()).toContainText(PHARMACY.name);
  await expect(results.filter({ hasText: SECOND_PHARMACY.name })).toBeVisible();
  await captureScreen(page, 'search-medicine');
  await results.first().click();
  await expect(page.getByRole('dialog', { name: PARACETAMOL.name })).toBeVisible();
});

test('Home’s search field focuses the Search tab’s field on a later visit too', async ({ openApp, server }) => {
  const page = await openApp('/search', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.getByRole('tab', { name: 'Home' }).click();

  await page.getByRole('button', { name: 'A dish, a medicine or a store' }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('an Arabic spelling variant finds the vendor and becomes a recent search', async ({ openApp, server }) => {
  const page = await openApp('/search', { user: await server.signIn(DEMO_PHONES.customer), language: 'ar' });

  await page.getByRole('searchbox').fill('كشرى');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: new RegExp(`^${RESTAURANT.nameAr}`) })).toBeVisible();
  await captureScreen(page, 'search-results');
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'كشرى' })).toBeVisible();
  await captureScreen(page, 'search-start');
});

test('a search without results offers an errand with the text filled in', async ({ openApp, server }) => {
  const page = await openApp('/search', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.getByRole('searchbox').fill('telescope');
  await expect(page.getByText('We couldn’t find it')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await page.getByRole('button', { name: 'Ask a captain to buy it' }).click();

  await expect(page).toHaveURL('/errand?text=telescope');
});
