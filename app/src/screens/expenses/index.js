import { expenseType } from '@hoofspoor/shared/books/expenses.js';
import { AddExpenseButton } from '../../components/expenses/AddExpenseButton.js';
import { ExpensesTab } from '../../components/expenses/ExpensesTab.js';
import { ExpensesTile } from '../../components/expenses/ExpensesTile.js';
import af from '../../i18n/af/expenses.json';
import en from '../../i18n/en/expenses.json';
import { describeExpense } from '../../utils/booksText.js';
import { CostAnalysisScreen } from './CostAnalysisScreen.js';
import { ExpenseFormScreen } from './ExpenseFormScreen.js';
import { ExpenseScreen } from './ExpenseScreen.js';

export const expensesFeature = {
  name: 'expenses',
  translations: { en, af },
  recordTypes: [expenseType],
  screens: { Expense: ExpenseScreen, CostAnalysis: CostAnalysisScreen },
  fullScreens: { ExpenseForm: ExpenseFormScreen },
  extensions: {
    'stable.tabs': [
      {
        order: 40,
        key: 'expenses',
        titleKey: 'expenses:tab',
        Component: ExpensesTab,
        Footer: AddExpenseButton,
      },
    ],
    'stable.overview': [{ order: 5, Component: ExpensesTile }],
    'sync.descriptions': [
      { recordType: expenseType, describeRecord: describeExpense },
    ],
  },
};
