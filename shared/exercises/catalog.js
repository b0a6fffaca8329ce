import flatwork from './flatwork.json' with { type: 'json' };
import jumping from './jumping.json' with { type: 'json' };
import lunging from './lunging.json' with { type: 'json' };
import poles from './poles.json' with { type: 'json' };

/** Homework stores these ids, so an id is never changed or removed. */
export const EXERCISES = [...flatwork, ...poles, ...jumping, ...lunging];
