import { ApiError } from '@cbhi/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SupervisorApi } from '@/services/api/supervisor';
import { requestSync } from '@/stores/sync';
import { useDevice, useSignedIn } from './useDevice';

const SUPERVISOR_QUERIES = 'supervisor';

type Read = keyof SupervisorApi & (`list${string}` | `read${string}`);
type Reply<Name extends Read> = Awaited<ReturnType<SupervisorApi[Name]>>;

/** Only a sync ends a session, so a refused token starts one. */
function syncIfSignedOut(error: unknown): never {
  if (error instanceof ApiError && error.problem === 'unauthorized') void requestSync('manual');
  throw error;
}

/** Reads from the server each time that a screen opens. */
export function useSupervisorQuery<Name extends Read>(
  name: Name,
  ...args: Parameters<SupervisorApi[Name]>
): UseQueryResult<Reply<Name>> {
  const read = useSignedIn('supervisor')[name] as (...all: typeof args) => Promise<Reply<Name>>;
  const { userId } = useDevice();
  return useQuery({
    queryKey: [SUPERVISOR_QUERIES, userId, name, args],
    queryFn: () => read(...args).catch(syncIfSignedOut),
  });
}

/** Makes a change on the server, then brings the open lists and this phone's own copy up to date. */
export function useSupervisorChange<Input = void, Result = unknown>(
  change: (api: SupervisorApi, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const api = useSignedIn('supervisor');
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(api, input).catch(syncIfSignedOut),
    onSuccess: () => void requestSync('saved'),
    // After a refusal too: it often means that a colleague has changed the same thing.
    onSettled: () => queries.invalidateQueries({ queryKey: [SUPERVISOR_QUERIES] }),
  });
}
