import {createRoot} from 'react-dom/client';
import '../fonts.css';
import {Panel} from './Panel';
import './panel.css';

createRoot(document.getElementById('panel')!).render(<Panel />);
