import '@fontsource-variable/inter/wght.css';
import { createRoot } from 'react-dom/client';
import { DevConsole } from './DevConsole';
import './layout.css';
import './cards.css';

createRoot(document.body.appendChild(document.createElement('div'))).render(<DevConsole />);
