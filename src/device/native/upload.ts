import {
  stopUpload,
  uploadFiles,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import type {HttpReply, UploadRequest} from '../photos';
import {clock} from './clock';

const JPEG = 'image/jpeg';

async function replyTo(upload: Promise<UploadResultT>): Promise<HttpReply> {
  // Statuses from 400 arrive as rejections that carry the response.
  const {statusCode, body} = await upload.catch(
    (error: {result?: UploadResultT}) => error.result ?? Promise.reject(error),
  );
  // On iOS a broken connection resolves too, with no status.
  if (!statusCode) {
    throw new Error('The upload got no answer');
  }
  return {status: statusCode, body};
}

export function uploadJpeg(
  path: string,
  {url, headers, timeoutMs}: UploadRequest,
): Promise<HttpReply> {
  return new Promise((resolve, reject) => {
    const {jobId, promise} = uploadFiles({
      toUrl: url,
      method: 'PUT',
      binaryStreamOnly: true,
      // Android takes the type from the headers, and iOS from the file.
      headers: {...headers, 'Content-Type': JPEG},
      files: [{filename: 'photo.jpg', filepath: path, filetype: JPEG}],
    });
    // Android neither times an upload out nor settles a stopped one.
    const cancelDeadline = clock.schedule(timeoutMs, () => {
      reject(new Error('The upload timed out'));
      stopUpload(jobId);
    });
    replyTo(promise).then(resolve, reject).finally(cancelDeadline);
  });
}
