import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SurfacePalette } from '@/hooks/useTheme';
import { WordingContext } from '@/hooks/useWording';
import { i18n as labels } from '@/i18n';
import { createWording } from '@/i18n/format';
import { useCalendar, useSettings } from '@/stores/settings';

const OUR_LABELS = { i18n: labels };

/** Follows the language and palette for the whole app: a subscription in every text slows each screen. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation(undefined, OUR_LABELS);
  const calendar = useCalendar();
  const palette = useSettings((settings) => settings.palette);
  const wording = useMemo(() => createWording(t, i18n.language, calendar), [t, i18n, calendar]);
  return (
    <WordingContext value={wording}>
      <SurfacePalette value={palette}>{children}</SurfacePalette>
    </WordingContext>
  );
}
