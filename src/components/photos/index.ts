export {Photo} from './Photo';
export {PhotoPicker} from './PhotoPicker';
export {TorchButton} from './TorchButton';
