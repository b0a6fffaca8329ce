import { defineTable } from './syncedTable.js';

const EXPENSE_SELECT = `
  SELECT expenses.*, coalesce(contract.horse_name, horses.name) AS horse_name
  FROM expenses
  LEFT JOIN livery_contracts contract ON contract.id = expenses.contract_id
  LEFT JOIN horses ON horses.id = expenses.horse_id`;

export const expenseTable = defineTable({
  name: 'expenses',
  select: EXPENSE_SELECT,
});

export const listExpenses = (database, stableId, period) =>
  database.query(
    `${EXPENSE_SELECT} WHERE expenses.stable_id = $1 AND expenses.date BETWEEN $2 AND $3
     ORDER BY expenses.date, expenses.created_at`,
    [stableId, period.firstDate, period.lastDate],
  );
