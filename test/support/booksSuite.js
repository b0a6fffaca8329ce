import { beforeEach } from 'node:test';
import { createBooksApi } from './books.js';
import { setUpYardSuite } from './yardSuite.js';

/** `setUpYardSuite`, plus `books` for each test's yard. */
export const setUpBooksSuite = () => {
  const suite = setUpYardSuite();
  beforeEach(() => {
    suite.books = createBooksApi(suite.yard);
  });
  return suite;
};
