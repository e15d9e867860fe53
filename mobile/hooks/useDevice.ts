import { findById, type Kebele } from '@cbhi/domain';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Device } from '@/services/device';
import type { Workspace } from '@/services/queries/workspace';
import { DEVICE_QUERIES } from '@/services/queryClient';
import { useSession, type SignedInUser } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { requestSync } from '@/stores/sync';

/** For screens behind the sign-in. */
export function useSignedIn<Part extends keyof SignedInUser>(part: Part): SignedInUser[Part] {
  const value = useSession((session) => session.user?.[part]);
  if (!value) throw new Error('This screen needs a signed-in user');
  return value;
}

export function useDevice(): Device {
  return useSignedIn('device');
}

export function useWorkspace(): Workspace {
  return useSignedIn('workspace');
}

/** The chosen kebele, or the first when none is chosen or the chosen one is no longer the user's. */
export function useKebele(): Kebele | undefined {
  const { kebeles } = useWorkspace();
  const chosenId = useSettings((settings) => settings.kebeleId);
  return findById(kebeles, chosenId) ?? kebeles[0];
}

export type DeviceQuery<Result> = UseQueryOptions<Result>;

/** A read of the device database, keyed so that every change to it is heard. */
export function deviceQuery<Args extends unknown[], Result>(
  device: Device,
  name: string,
  query: (device: Device, ...args: Args) => Promise<Result>,
  args: Args,
): DeviceQuery<Result> {
  return {
    queryKey: [DEVICE_QUERIES, device.userId, name, args],
    queryFn: () => query(device, ...args),
  };
}

/**
 * Reads the device database, and reads again whenever it changes. A hidden screen waits for a lull
 * or until it shows, so as not to hold up the one in front.
 */
export function useDeviceQuery<Args extends unknown[], Result>(
  name: string,
  query: (device: Device, ...args: Args) => Promise<Result>,
  args: Args,
  { enabled = true, whileHidden = false } = {},
): UseQueryResult<Result> {
  const device = useDevice();
  const focused = useIsFocused();
  return useQuery({
    ...deviceQuery(device, name, query, args),
    enabled: enabled && (focused || whileHidden),
  });
}

/** Runs a use case that saves work on the phone, then syncs. A broken rule arrives as a `RefusedError`. */
export function useSave<Input, Result>(
  save: (device: Device, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const device = useDevice();
  return useMutation({
    mutationFn: (input: Input) => save(device, input),
    onSuccess: () => void requestSync('saved'),
  });
}
