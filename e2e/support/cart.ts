import type { List, Order, OrderSummary } from '@coilside/domain';
import { expect, type Page } from '@playwright/test';
import type { TestBackend, TestUser } from './backend';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Adds `qty` of `partNo` on its detail screen, then opens the cart. */
export async function addToCart(page: Page, backend: TestBackend, partNo: string, qty = 1) {
  await page.goto(`/parts/${await backend.getProductId(partNo)}`);
  await page.getByRole('textbox', { name: 'Quantity' }).fill(String(qty));
  await page.getByRole('button', { name: 'Add to order' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await expect(page.getByRole('heading', { name: 'Curbside order' })).toBeVisible();
}

/** Resolves to every order of `user`, newest first. */
export async function fetchOrders({ api }: Pick<TestUser, 'api'>) {
  const { items } = await api.get<List<OrderSummary>>('/orders');
  return Promise.all(items.map(({ id }) => api.get<Order>(`/orders/${id}`)));
}

/** Lets the next request to `path` reach the server, and fails it before the browser gets the response. */
export async function dropNextResponse(page: Page, path: string) {
  await page.route(
    `**/api${path}`,
    async (route) => {
      expect((await route.fetch()).ok()).toBe(true);
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}
