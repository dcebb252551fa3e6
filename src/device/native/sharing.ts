import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {Sharing} from '../system';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async sharePng(base64, fileName) {
    // The name becomes part of a path, and a plate can hold a slash.
    const name = fileName.replace(/[/\\:*?"<>|]/g, '-');
    await Share.open({
      url: `data:image/png;base64,${base64.replace(/\s/g, '')}`,
      type: 'image/png',
      // Only Android adds the extension by itself.
      filename: Platform.OS === 'android' ? name : `${name}.png`,
      // The library's file provider cannot serve its default folder.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
