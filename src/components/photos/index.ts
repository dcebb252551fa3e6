export {Photo} from './Photo';
export {PhotoPicker} from './PhotoPicker';
