import SystemCalls from '@dayhaul/system-calls';
import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {getBundleId} from 'react-native-device-info';
import {inOrder} from '../orderedStorage';
import type {KeyValueStorage} from '../storage';

/** AsyncStorage has no call that tells this. It comes from its DatabaseFiles.kt. */
const DATABASES =
  Platform.OS === 'android'
    ? `${DocumentDirectoryPath}/../databases/async-storage/databases`
    : `${LibraryDirectoryPath}/Application Support/${getBundleId()}/async-storage/databases`;

export function createStorage(name: string): KeyValueStorage {
  const folder = `${DATABASES}/${name}`;
  let folderFlushed = false;

  return inOrder(createAsyncStorage(name), async () => {
    // Only the log: closing the database's own file would drop SQLite's locks on it.
    await SystemCalls.flush(`${folder}/${name}.sqlite-wal`);
    // The log may be a new file at each launch, and then stays.
    if (!folderFlushed) {
      await SystemCalls.flush(folder);
      folderFlushed = true;
    }
  });
}

/** An iOS backup would hold an outbox without its photos. The manifest turns Android's off. */
export async function excludeStorageFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    await mkdir(DATABASES, {NSURLIsExcludedFromBackupKey: true});
  }
}
