export {auth} from './auth';
export {common} from './common';
export {errors} from './errors';
export {formats} from './formats';
export {opening} from './opening';
export {settings} from './settings';
export {sync} from './sync';
export {tabs} from './tabs';
