import { createBooksApi } from './books.js';
import { createYard } from './yard.js';
import { openYardPhone } from './yardFlows.js';

export const createBooksYard = async (server, stableValues) => {
  const yard = await createYard(server, stableValues);
  return { yard, books: createBooksApi(yard) };
};

/** Opens the manager's phone on the hub's tab `tabName`. */
export const openHubTab = async (openPhone, yard, tabName, options) => {
  const phone = await openYardPhone(openPhone, yard.manager, options);
  await phone.getButton(/Kiepersol Stables/).click();
  await phone.selectHubTab(tabName);
  return phone;
};
