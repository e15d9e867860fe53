import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

interface PagerProps {
  page: number;
  more: boolean;
  onChange: (page: number) => void;
}

export function Pager({ page, more, onChange }: PagerProps): ReactElement {
  const { t } = useWording();
  return (
    <>
      {more && (
        <Button
          kind="second"
          label={t('supervise.pager.next')}
          onPress={() => onChange(page + 1)}
        />
      )}
      {page > 0 && (
        <Button
          kind="link"
          label={t('supervise.pager.previous')}
          onPress={() => onChange(page - 1)}
        />
      )}
    </>
  );
}
