import { findById } from '@cbhi/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, FieldNote, Sheet, Text } from '@/components/ui';
import { useAgeText } from '@/hooks/useAgeText';
import { useDevice, useSignedIn, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { printHtml, shareHtml } from '@/platform/print';
import type { PhoneHousehold } from '@/services/database/householdView';
import { gatherPhotos } from '@/services/queries/cardPhotos';
import { cardHtml } from './cardHtml';

export function CardButton({ household }: { household: PhoneHousehold }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const ageText = useAgeText();
  const device = useDevice();
  const api = useSignedIn('cards');
  const { today, kebeles } = useWorkspace();
  const [open, setOpen] = useState(false);

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(way: 'print' | 'share') {
      const photos = await gatherPhotos(device, api, household);
      const kebele = findById(kebeles, household.kebeleId);
      const html = cardHtml(household, {
        ...wording,
        today,
        kebele,
        photos,
        ageText,
      });
      await (way === 'print'
        ? printHtml(html)
        : shareHtml(html, household.householdNumber.replace(/[^\w-]/g, '')));
    },
    onSuccess: () => setOpen(false),
  });

  return (
    <>
      <Button
        kind="second"
        icon="id-card-outline"
        label={t('card.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('card.title')} onClose={() => setOpen(false)}>
        <Text>{t('card.hint')}</Text>
        <FieldNote error={error && t('card.failed')} />
        {(['print', 'share'] as const).map((way) => (
          <Button
            key={way}
            kind={way === 'print' ? 'main' : 'second'}
            icon={way === 'print' ? 'print-outline' : 'share-social-outline'}
            label={t(`card.${way}`)}
            busy={isPending && variables === way}
            disabled={isPending}
            onPress={() => mutate(way)}
          />
        ))}
      </Sheet>
    </>
  );
}
