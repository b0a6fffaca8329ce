import { defineTable } from './syncedTable.js';

const PLAN_SELECT = `
  SELECT feed_plans.*, item.name AS feed_name,
    coalesce(contract.horse_name, horses.name) AS horse_name,
    contract.status AS contract_status, contract.start_date, contract.end_date
  FROM feed_plans
  JOIN feed_items item ON item.id = feed_plans.feed_item_id
  LEFT JOIN livery_contracts contract ON contract.id = feed_plans.contract_id
  LEFT JOIN horses ON horses.id = feed_plans.horse_id`;

export const feedItemTable = defineTable({ name: 'feed_items' });

export const feedMovementTable = defineTable({ name: 'feed_movements' });

export const feedPlanTable = defineTable({
  name: 'feed_plans',
  select: PLAN_SELECT,
});

export const listItemPlans = (database, feedItemIds) =>
  database.query(`${PLAN_SELECT} WHERE feed_item_id = ANY ($1)`, [feedItemIds]);

export const listContractPlans = (database, contractId) =>
  database.query(`${PLAN_SELECT} WHERE contract_id = $1 ORDER BY item.name`, [
    contractId,
  ]);

export const lockFeedItem = (transaction, feedItemId) =>
  transaction.queryOne(
    'SELECT * FROM feed_items WHERE id = $1 FOR NO KEY UPDATE',
    [feedItemId],
  );

export const lockOutdatedItems = (transaction, stableId, today) =>
  transaction.query(
    `SELECT * FROM feed_items WHERE stable_id = $1 AND stock_date < $2
     ORDER BY id FOR NO KEY UPDATE`,
    [stableId, today],
  );

export const listOutdatedStableIds = (database, today) =>
  database.queryColumn(
    'SELECT DISTINCT stable_id FROM feed_items WHERE stock_date < $1',
    [today],
  );

export const insertUsageEntries = (transaction, entries) =>
  transaction.query(
    `INSERT INTO feed_usage (feed_item_id, date, quantity_kg)
     SELECT * FROM unnest($1::uuid[], $2::date[], $3::numeric[])`,
    [
      entries.map(entry => entry.feedItemId),
      entries.map(entry => entry.date),
      entries.map(entry => entry.quantityKg),
    ],
  );

/** Lists movements and usage from the day of the latest stocktake, or all without one. */
export const listEntriesSinceStocktake = (database, feedItemId) =>
  database.query(
    `WITH latest_stocktake AS (
       SELECT coalesce(max(date), '-infinity') AS date
       FROM feed_movements WHERE feed_item_id = $1 AND kind = 'stocktake'
     )
     SELECT kind, date, quantity_kg, created_at FROM feed_movements
     WHERE feed_item_id = $1 AND date >= (SELECT date FROM latest_stocktake)
     UNION ALL
     SELECT 'usage', date, quantity_kg, NULL FROM feed_usage
     WHERE feed_item_id = $1 AND date >= (SELECT date FROM latest_stocktake)
     ORDER BY created_at`,
    [feedItemId],
  );
