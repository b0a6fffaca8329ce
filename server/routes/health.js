import { toSastDate } from '@hoofspoor/shared/dates.js';
import { healthRecordType } from '@hoofspoor/shared/health/records.js';
import { reminderChangeSchema } from '@hoofspoor/shared/health/reminders.js';
import {
  requireHealthAccess,
  requireHealthRecordEditor,
} from '../access/health.js';
import { requireHorsePermission } from '../access/horses.js';
import { PDF_RATE_LIMIT, sendPdf } from '../pdf/document.js';
import { renderMedicalHistory } from '../pdf/medicalHistory.js';
import { healthRecordTable, listHealthRecords } from '../queries/health.js';
import { emitTeamUpdate } from '../services/horseEvents.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

const setReminderStateAction = {
  schema: reminderChangeSchema,
  async run(request) {
    const { transaction, record, values } = request;
    await requireHealthAccess(request, record.horseId, 'view');
    // A queued change must not close a reminder that was rescheduled meanwhile.
    if (values.dueDate === record.nextDue) {
      await healthRecordTable.updateRow(transaction, record.id, {
        reminderState: values.state,
      });
      await emitTeamUpdate(request);
    }
  },
};

const healthRecordResource = {
  type: healthRecordType,
  table: healthRecordTable,
  immutableFields: ['horseId'],
  actions: { 'set-reminder-state': setReminderStateAction },

  async prepareCreate(request) {
    await requireHealthAccess(request, request.values.horseId, 'addCare');
    return { authorId: request.user.id };
  },

  async prepareUpdate(request) {
    const { record, values } = request;
    await requireHealthRecordEditor(request, record);
    await requireHealthAccess(request, record.horseId, 'addCare');
    const isRescheduled = values.nextDue !== record.nextDue;
    return {
      // The schema clears both when the kind is no longer 'vaccination'.
      disease: values.disease,
      dose: values.dose,
      reminderState: isRescheduled ? 'scheduled' : record.reminderState,
    };
  },

  prepareDelete: request => requireHealthRecordEditor(request, request.record),

  afterCreate: emitTeamUpdate,
  afterUpdate: emitTeamUpdate,
  afterDelete: emitTeamUpdate,
};

export const healthFeature = {
  resources: [healthRecordResource],
  registerRoutes(router, context) {
    router.get(
      '/api/horses/:id/medical-history',
      async ({ user, params }, response) => {
        const request = { context, user };
        const horseId = parseRecordId(params);
        const horse = await requireHorsePermission(request, horseId, 'view');
        await context.rateLimits.consume(PDF_RATE_LIMIT, user.id);
        const records = await listHealthRecords(context.database, horseId);
        // Records entered before a downgrade stay exportable on any tier.
        if (records.length === 0) {
          await requireHealthAccess(request, horseId, 'view');
        }
        const today = toSastDate(context.now());
        sendPdf(
          response,
          'medical-history.pdf',
          await renderMedicalHistory({ horse, records, today }),
        );
      },
    );
  },
};
