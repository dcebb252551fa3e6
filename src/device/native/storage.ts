import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {inOrder} from '../orderedStorage';
import type {KeyValueStorage} from '../storage';

export function createStorage(databaseName: string): KeyValueStorage {
  return inOrder(createAsyncStorage(databaseName));
}
