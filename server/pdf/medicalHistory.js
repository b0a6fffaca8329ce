import { getSeriesKey } from '@hoofspoor/shared/health/records.js';
import {
  buildReminders,
  isReminderOpen,
} from '@hoofspoor/shared/health/reminders.js';
import { sentenceCase } from 'change-case';
import { groups } from 'd3-array';
import {
  drawColumns,
  drawHeader,
  drawParagraph,
  drawSectionTitle,
} from './blocks.js';
import { renderPdf } from './document.js';
import { formatLongDate } from './format.js';
import { drawTable } from './table.js';

const DISEASE_NAMES = {
  ahs: 'African horse sickness',
  influenza: 'Equine influenza',
  tetanus: 'Tetanus',
  rabies: 'Rabies',
  herpes: 'Equine herpesvirus',
  west_nile: 'West Nile virus',
  other: 'Other vaccination',
};

const DATE_COLUMN_WIDTH = 116;

const getCareName = ({ kind, disease }) =>
  disease ? DISEASE_NAMES[disease] : sentenceCase(kind);

const formatLabelledLine = (label, value) =>
  value ? `${label}: ${value}` : null;

const drawIdentity = (document, horse) =>
  drawColumns(document, [
    {
      label: 'Horse',
      lines: [
        sentenceCase(horse.sex),
        horse.colour,
        horse.breed,
        horse.heightHands && `${horse.heightHands.toFixed(1)} hh`,
        horse.birthDate && `Born ${formatLongDate(horse.birthDate)}`,
      ],
    },
    {
      label: 'Identification',
      lines: [
        formatLabelledLine('Owner', horse.ownerName),
        formatLabelledLine('Passport', horse.passportNumber),
        formatLabelledLine('Microchip', horse.microchipNumber),
        formatLabelledLine('Sire', horse.sire),
        formatLabelledLine('Dam', horse.dam),
      ],
    },
  ]);

const drawTitledTable = (document, title, table) => {
  if (table.rows.length > 0) {
    drawSectionTitle(document, title);
    drawTable(document, table);
  }
};

const buildDueCareTable = (records, today) => {
  const latestRecords = groups(records, getSeriesKey).map(
    ([, seriesRecords]) => seriesRecords[0],
  );
  return {
    columns: [
      { label: 'Due', width: DATE_COLUMN_WIDTH },
      { label: 'Care' },
      { label: 'Last done', width: DATE_COLUMN_WIDTH },
    ],
    rows: buildReminders(latestRecords, today)
      .filter(isReminderOpen)
      .map(({ dueDate, isOverdue, record }) => [
        [
          { text: formatLongDate(dueDate), style: 'body' },
          { text: isOverdue ? 'Overdue' : null, style: 'danger' },
        ],
        record.disease === 'other' ? record.product : getCareName(record),
        formatLongDate(record.date),
      ]),
  };
};

const buildEntrySpans = record => {
  const { dose, product, notes, photoKeys } = record;
  const doseSuffix = dose ? ` · ${sentenceCase(dose)}` : '';
  return [
    { text: getCareName(record) + doseSuffix, style: 'strong' },
    { text: product, style: 'body' },
    { text: notes, style: 'secondary' },
    {
      text: formatLabelledLine('Photos in the app', photoKeys.length),
      style: 'caption',
    },
  ];
};

const buildEntryTable = records => ({
  columns: [
    { label: 'Date', width: DATE_COLUMN_WIDTH },
    { label: 'Entry' },
    { label: 'Practitioner', width: DATE_COLUMN_WIDTH },
  ],
  rows: records.map(record => [
    formatLongDate(record.date),
    buildEntrySpans(record),
    record.practitioner,
  ]),
});

/** Resolves with the PDF as a Buffer. `records` are the horse's, newest first. */
export const renderMedicalHistory = ({ horse, records, today }) =>
  renderPdf({ title: `Medical history of ${horse.name}` }, document => {
    const vaccinations = records.filter(({ kind }) => kind === 'vaccination');
    const otherRecords = records.filter(({ kind }) => kind !== 'vaccination');

    drawHeader(document, {
      title: horse.name,
      subtitle: `Medical history on ${formatLongDate(today)}`,
    });
    drawIdentity(document, horse);
    drawParagraph(
      document,
      records.length > 0
        ? "Entered by the horse's team. This is not a veterinary certificate and does not replace the passport."
        : 'No health records have been entered for this horse.',
      'secondary',
    );
    drawTitledTable(document, 'Care due', buildDueCareTable(records, today));
    drawTitledTable(document, 'Vaccinations', buildEntryTable(vaccinations));
    drawTitledTable(
      document,
      'Visits and deworming',
      buildEntryTable(otherRecords),
    );
  });
