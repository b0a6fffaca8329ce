export { useSastToday } from './useToday.js';
