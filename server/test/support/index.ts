export * from '../../../dev/server';
export * from './backUp';
export * from './phone';
