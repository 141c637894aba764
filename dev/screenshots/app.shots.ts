import { captureScreen } from './captureScreen';

captureScreen('not-found', { url: '/nowhere?scenario=free' });
