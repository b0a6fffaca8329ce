export { buildPreview as default } from '../../../dev/preview/vite/buildPreview.js';
