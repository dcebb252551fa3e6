export interface PhotoFile {
  size: number;
  /** In base64. */
  sha256: string;
}

/** Photo files, named by id alone because the app's folder moves between updates. */
export interface Photos {
  /** Resolves with a temporary image, or null when the user cancels. */
  pickFromGallery(): Promise<string | null>;
  /** Scales a temporary image to a JPEG of about 500 KB in the durable folder. */
  keep(temporaryImage: string, photoId: string): Promise<void>;
  /** An address for `Image`, or null when the file is not on this phone. */
  locate(photoId: string): Promise<string | null>;
  /** Null when the file is not on this phone. */
  describe(photoId: string): Promise<PhotoFile | null>;
  readPart(
    photoId: string,
    start: number,
    length: number,
  ): Promise<ArrayBuffer>;
  /** Saves a downloaded image as it is. */
  write(photoId: string, base64: string): Promise<void>;
  list(): Promise<{photoId: string; savedAt: number}[]>;
  /** Removing a missing file succeeds. */
  remove(photoId: string): Promise<void>;
}
