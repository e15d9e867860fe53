import { XLSX_TYPE, type ReportScope } from '@cbhi/domain';
import { useMutation } from '@tanstack/react-query';
import { useSignedIn } from '@/hooks/useDevice';
import { useFailureToast } from '@/hooks/useFailureToast';
import { shareFile } from '@/platform/shareFile';

export function useReportDownload(scope: ReportScope): {
  busy: boolean;
  /** The days go into the file's name. */
  download: (days: { from: string; to: string }) => void;
} {
  const api = useSignedIn('supervisor');
  const { isPending, mutate } = useMutation({
    mutationFn: async ({ from, to }: { from: string; to: string }) =>
      shareFile({
        name: `cbhi-report-${scope.month ? `${scope.month}-EC` : `${from}-to-${to}`}.xlsx`,
        mimeType: XLSX_TYPE,
        content: await api.downloadReport(scope),
      }),
    onError: useFailureToast(),
  });
  return { busy: isPending, download: mutate };
}
