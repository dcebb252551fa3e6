export {common} from './common';
export {errors} from './errors';
export {formats} from './formats';
export {opening} from './opening';
export {sync} from './sync';
export {tabs} from './tabs';
