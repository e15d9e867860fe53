import { ApiError, isProblem, RefusedError } from '@cbhi/domain';
import { useTranslation } from 'react-i18next';

/** Words a problem code or a thrown error for the officer. Nothing gives undefined, as fields expect. */
export function useProblemText(): (cause: string | Error | null | undefined) => string | undefined {
  const { t } = useTranslation();
  return (cause) => {
    if (!cause) return undefined;
    const code = cause instanceof RefusedError || cause instanceof ApiError ? cause.problem : cause;
    if (isProblem(code)) return t(`problems.${code}`);
    return cause instanceof Error || cause === 'storage'
      ? t('problems.storage')
      : t('problems.unknown', { code });
  };
}
