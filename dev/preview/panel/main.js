import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage.js';

createRoot(document.getElementById('root')).render(<PreviewPage />);
