import { ApiError, isProblem, RefusedError } from '@cbhi/domain';
import { phoneFaultOf } from '@/platform/storageErrors';
import { useWording } from './useWording';

function codeOf(cause: string | Error): string {
  if (typeof cause === 'string') return cause;
  return cause instanceof RefusedError || cause instanceof ApiError
    ? cause.problem
    : phoneFaultOf(cause);
}

/** Words a problem code or a thrown error for the officer. Nothing gives undefined, as fields expect. */
export function useProblemText(): (cause: string | Error | null | undefined) => string | undefined {
  const { t } = useWording();
  return (cause) => {
    if (!cause) return undefined;
    const code = codeOf(cause);
    return isProblem(code) || code === 'storage' || code === 'app_fault'
      ? t(`problems.${code}`)
      : t('problems.unknown', { code });
  };
}
