import { isAxiosError } from 'axios';
import i18next, { type TFunction } from 'i18next';

import { en } from '@/locales/en';

import type { ErrorCode, ErrorResponse } from './generated';

export type FieldFailure = { field: string; rule: string; limit: number | string | null };

export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<Partial<ErrorResponse>>(error) ? error.response?.data : undefined;
  return body?.code && body.code in en.errors ? (body as ErrorResponse) : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
}

export function getFieldFailures(error: unknown): FieldFailure[] {
  return (getErrorResponse(error)?.details.fields as FieldFailure[] | undefined) ?? [];
}

export function translateFieldFailure({ rule, limit }: FieldFailure, t: TFunction = i18next.t): string {
  if (rule === 'string_too_short' && limit === 1) return t('fieldErrors.missing');
  const key = rule in en.fieldErrors ? (rule as keyof typeof en.fieldErrors) : 'invalid';
  return t(`fieldErrors.${key}`, { limit });
}

/**
 * Returns what to tell the user about any failure. While rendering, pass the component's `t`: without it React Compiler
 * keeps the result across a language change.
 */
export function translateError(error: unknown, t: TFunction = i18next.t): string {
  const response = getErrorResponse(error);
  if (response) return t(`errors.${response.code}`, { replace: response.details });
  if (isTimeoutError(error)) return t('common.timeout');
  if (isAxiosError(error) && !error.response) return t('common.noConnection');
  return t('errors.internal_error');
}
