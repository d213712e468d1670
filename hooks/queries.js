import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from './session';

export const queryClient = new QueryClient({
  // The device's own data needs no network, and a call to the server reports its own failure.
  defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false } },
});

/** The first part of the key of every query that a write to the device's database refreshes. */
export const LOCAL = 'local';

useSession.subscribe(({ workspace }, earlier) => {
  if (workspace === earlier.workspace) return;
  queryClient.clear();
  workspace?.db.onChange(() => queryClient.invalidateQueries({ queryKey: [LOCAL] }));
});

/** A service, called with the signed-in user's workspace. */
export const inWorkspace =
  (service) =>
  (...input) =>
    service(useSession.getState().workspace, ...input);

// Only the screen in front reloads, so a shot never waits behind the lists under the camera.
export const useWorkspaceQuery = (queryKey, load, options) =>
  useQuery({
    queryKey,
    queryFn: () => inWorkspace(load)(),
    subscribed: useIsFocused(),
    ...options,
  });

/** `loadPage(workspace, cursor)` gives `{jobs, cursor}`. The result is the query and all its `jobs`. */
export const useJobPages = (queryKey, loadPage, options) => {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => inWorkspace(loadPage)(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...options,
  });
  const jobs = useMemo(() => query.data?.pages.flatMap((page) => page.jobs) ?? [], [query.data]);
  return { query, jobs };
};
