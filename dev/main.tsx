import {setWasmUrl} from '@lottiefiles/dotlottie-react';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import lottieWasmUrl from '../node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';
import './fonts.css';
import {preloadImages} from './preloadImages';
import {browserDeviceServices} from './standIns';
import './textLayout.css';

// Lottie would otherwise load its WebAssembly from a CDN.
setWasmUrl(lottieWasmUrl);
if (!new URLSearchParams(window.location.search).has('skipImagePreload')) {
  preloadImages();
}

createRoot(document.getElementById('root')!).render(
  <App deviceServices={browserDeviceServices} apiUrl={`${window.location.origin}/api`} />,
);
