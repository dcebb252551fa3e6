import './shims';
import {showPanel} from './panel/showPanel';
import {startPhone} from './phone/startPhone';

const query = new URLSearchParams(window.location.search);
const phoneName = query.get('phone') || '1';

// The app takes the window for its screen, so a wide page frames a bare copy of itself.
if (query.has('bare')) {
  startPhone(phoneName);
} else if (window.matchMedia('(width < 760px)').matches) {
  showPanel(phoneName, startPhone(phoneName));
} else {
  showPanel(phoneName, null);
}
