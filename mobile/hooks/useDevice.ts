import { findById, MINUTE_MS, type Kebele } from '@cbhi/domain';
import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Device } from '@/services/device';
import type { Workspace } from '@/services/queries/workspace';
import { keyOfRead, queryClient } from '@/services/queryClient';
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

// Long enough for a finger to lift and the next screen to take the answer.
const READ_AHEAD_KEPT_MS = 1000;

/**
 * A read of the device database, keyed so that every change to it is heard. Until one is, the answer
 * serves any screen that asks within a minute.
 */
export function deviceQuery<Args extends unknown[], Result>(
  device: Device,
  query: (device: Device, ...args: Args) => Promise<Result>,
  args: Args,
): DeviceQuery<Result> {
  return {
    queryKey: [...keyOfRead(query), device.userId, args],
    queryFn: () => query(device, ...args),
    staleTime: MINUTE_MS,
  };
}

/** What another screen has read, unless the database has changed since. */
export function currentAnswer<Result>({ queryKey }: DeviceQuery<Result>): Result | undefined {
  const state = queryClient.getQueryState<Result>(queryKey);
  return state?.isInvalidated ? undefined : state?.data;
}

interface ReadOptions<Result> extends Pick<DeviceQuery<Result>, 'staleTime' | 'initialData'> {
  enabled?: boolean;
  whileHidden?: boolean;
}

/**
 * Reads the device database, and reads again whenever it changes. A hidden screen waits for a lull
 * or until it shows, so as not to hold up the one in front.
 */
export function useDeviceQuery<Args extends unknown[], Result>(
  query: (device: Device, ...args: Args) => Promise<Result>,
  args: Args,
  { enabled = true, whileHidden = false, ...others }: ReadOptions<Result> = {},
): UseQueryResult<Result> {
  const options = { ...deviceQuery(useDevice(), query, args), ...others };
  // Asked and listened for, since `useIsFocused` would redraw each screen as it is covered.
  const navigation = useNavigation();
  const catchUp = useLatestCallback(() => void (enabled && queryClient.prefetchQuery(options)));
  useEffect(() => navigation.addListener('focus', catchUp), [navigation, catchUp]);
  return useQuery({
    ...options,
    enabled: () => enabled && (whileHidden || navigation.isFocused()),
  });
}

/** For `onPressIn`: starts the next screen's read as the finger lands, so that it opens with its content. */
export function useReadAhead<Args extends unknown[]>(
  query: (device: Device, ...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const device = useDevice();
  return (...args) =>
    void queryClient.prefetchQuery({
      ...deviceQuery(device, query, args),
      gcTime: READ_AHEAD_KEPT_MS,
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
