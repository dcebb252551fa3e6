import {RuleBroken} from '@dayhaul/core';
import {isAxiosError} from 'axios';
import {ZodError} from 'zod';
import {i18n} from '.';
import {SERVER_DOWN, toErrorBody, UNREACHABLE} from '../api/http';
import {StorageFailed} from '../storage/disk';

/** Why a save or a call failed, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof RuleBroken) {
    return i18n.t(`errors.rule.${error.rule}`);
  }
  if (error instanceof StorageFailed) {
    return i18n.t('errors.storage');
  }
  if (error instanceof ZodError) {
    return error.issues[0].message;
  }
  if (error instanceof Error && !isAxiosError(error)) {
    return i18n.t('errors.unexpected');
  }
  const {code, message} = toErrorBody(error);
  if (code === SERVER_DOWN) {
    return i18n.t('errors.serverDown');
  }
  return code === UNREACHABLE ? i18n.t('errors.unreachable') : message;
}
