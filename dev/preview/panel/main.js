import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage.js';

createRoot(document.getElementById('root')).render(<PreviewPage />);

new EventSource('/gateway/builds').addEventListener('message', () =>
  window.location.reload(),
);
