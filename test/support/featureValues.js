import { READINESS_QUESTIONS } from '@hoofspoor/shared/outings.js';
import { encodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { createFixes } from './trackFixtures.js';

export const TRAIL_VALUES = {
  name: 'Koppie loop',
  polyline: encodeTrailRoute([createFixes({ durationS: 600 })]),
};

export const buildOutingValues = horse => ({
  horseId: horse.id,
  type: 'dressage',
  date: '2026-03-14',
  venue: 'Kyalami Park',
  answers: Object.fromEntries(
    READINESS_QUESTIONS.map(question => [question, 'yes']),
  ),
});
