import {type ReactNode, useImperativeHandle} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import type {ViewfinderProps} from '../camera';
import {saveTemporary} from './jpeg';
import {RearCamera} from './RearCamera';
import type {WithLog} from './withLog';

export function Viewfinder({
  ref,
  ...preview
}: WithLog<ViewfinderProps>): ReactNode {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      // Saved straight to a file, a photo is upright only by its EXIF.
      const photo = await output.capturePhoto({}, {});
      try {
        return await saveTemporary(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return <RearCamera output={output} {...preview} />;
}
