import { toSastDate } from '@hoofspoor/shared/dates.js';
import {
  feedItemType,
  feedMovementType,
  feedPlanType,
} from '@hoofspoor/shared/feedStock.js';
import { requireHorsePermission } from '../access/horses.js';
import { managerHooks } from '../access/managerHooks.js';
import {
  requireStableContract,
  requireStableManager,
} from '../access/stables.js';
import { postFeedUsageJob } from '../jobs/postFeedUsage.js';
import {
  feedItemTable,
  feedMovementTable,
  feedPlanTable,
} from '../queries/feedStock.js';
import {
  applyMovement,
  checkReorderLevel,
  postFeedUsage,
} from '../services/feedStock.js';

const prepareStockChange = async (request, stableId) => {
  await requireStableManager(request, stableId);
  await postFeedUsage(request.transaction, request.context, stableId);
};

const itemResource = {
  type: feedItemType,
  table: feedItemTable,
  ...managerHooks,

  async prepareCreate(request) {
    await requireStableManager(request, request.values.stableId);
    return { stockDate: toSastDate(request.context.now()) };
  },

  // A new reorder level or pack weight may put the stock below the level.
  afterUpdate: ({ transaction, context, id }) =>
    checkReorderLevel(transaction, context, id),
};

const movementResource = {
  type: feedMovementType,
  table: feedMovementTable,

  async prepareCreate(request) {
    const { transaction, context, values } = request;
    await prepareStockChange(request, values.stableId);
    // Locked before the insert, so that created_at follows the order of application.
    await feedItemTable.lockRow(transaction, values.feedItemId);
    // A phone in a time zone ahead of South Africa may already be on tomorrow.
    const today = toSastDate(context.now());
    return { date: values.date > today ? today : values.date };
  },

  afterCreate: ({ transaction, context, record }) =>
    applyMovement(transaction, context, record),
};

const requirePlanRecipient = async request => {
  const { stableId, contractId, horseId } = request.values;
  if (horseId) {
    await requireHorsePermission(request, horseId, 'editAnyCare');
  } else {
    await requireStableContract(request, stableId, contractId);
  }
};

const planResource = {
  type: feedPlanType,
  table: feedPlanTable,
  immutableFields: ['stableId', 'contractId', 'horseId'],

  async prepareCreate(request) {
    await prepareStockChange(request, request.values.stableId);
    await requirePlanRecipient(request);
  },

  prepareUpdate: request =>
    prepareStockChange(request, request.record.stableId),

  async prepareDelete(request) {
    const { transaction, context, record } = request;
    await managerHooks.prepareDelete(request);
    await postFeedUsage(transaction, context, record.stableId);
  },
};

export const feedStockFeature = {
  resources: [itemResource, movementResource, planResource],
  jobs: [postFeedUsageJob],
  constraintErrors: {
    feed_movements_item: 'feed_item_not_found',
    feed_plans_item: 'feed_item_not_found',
  },
};
