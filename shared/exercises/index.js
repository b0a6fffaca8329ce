import { EXERCISES } from './catalog.js';

export { EXERCISES };

export const EXERCISE_CATEGORIES = ['flatwork', 'poles', 'jumping', 'lunging'];
export const EXERCISE_LEVELS = ['beginner', 'intermediate', 'advanced'];

export const findExercise = exerciseId =>
  EXERCISES.find(exercise => exercise.id === exerciseId);
