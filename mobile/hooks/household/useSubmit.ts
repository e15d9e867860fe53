import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { toast } from '@/stores/toast';
import { useSave } from '@/hooks/useDevice';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { haptics } from '@/platform/haptics';
import type { CaptureOptions } from '@/services/capture/capture';
import type { Device } from '@/services/device';

/** Goes back, or to `fallback` from a page that was opened by its address. */
export function leaveScreen(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface Submission<Input> {
  submit: (input: Input) => void;
  /** Stays true after a save, while the form is on its way out. */
  busy: boolean;
  error: Error | null;
}

interface SubmitOptions<Result> {
  dirty: boolean;
  doneMessage: string;
  /** Deletes the form's draft, if it keeps one. False when the officer keeps it after all. */
  onDiscard?: () => Promise<boolean>;
  /** Leaves the form, where that is not by going back. It must be the same function at each render. */
  onSaved?: (result: Result) => void;
}

/** Saves a household form once, then says so and leaves. Leaving with unsaved changes asks first. */
export function useSubmit<Input, Result = unknown>(
  save: (device: Device, input: Input, options: CaptureOptions) => Promise<Result>,
  { dirty, doneMessage, onDiscard, onSaved }: SubmitOptions<Result>,
): Submission<Input> {
  const { id, corrects } = useLocalSearchParams<{ id: string; corrects?: string }>();
  const { mutate, data, isPending, isSuccess, error } = useSave((device, input: Input) =>
    save(device, input, { corrects }),
  );

  useDiscardGuard(dirty && !isSuccess, onDiscard);

  // After the render that lifts the guard above.
  useEffect(() => {
    if (!isSuccess) return;
    // The corrected record has a new id, so its old page is no place to return to.
    if (corrects) router.dismissTo('/sync');
    else if (onSaved) onSaved(data as Result);
    else leaveScreen({ pathname: '/household/[id]', params: { id } });
  }, [isSuccess, corrects, id, onSaved, data]);

  // A second press, by key or at the button's other end, can land before the button is redrawn as busy.
  const started = useRef(false);
  const submit = (input: Input): void => {
    if (started.current) return;
    started.current = true;
    mutate(input, {
      onSuccess: () => {
        haptics.success();
        toast(doneMessage, 'success');
      },
      onError: () => {
        haptics.error();
        started.current = false;
      },
    });
  };
  return { submit, busy: isPending || isSuccess, error };
}
