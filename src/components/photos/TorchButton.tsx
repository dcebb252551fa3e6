import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';

interface TorchButtonProps {
  lit: boolean;
  onChange(lit: boolean): void;
}

export function TorchButton({lit, onChange}: TorchButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={lit ? 'flashlight' : 'flashlight-outline'}
      variant="overlay"
      color={lit ? 'sun' : 'white'}
      label={t(lit ? 'photos.torchOff' : 'photos.torchOn')}
      onPress={() => onChange(!lit)}
    />
  );
}
