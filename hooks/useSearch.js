import { useEffect, useMemo, useState } from 'react';
import { listCrewJobs } from '../services/company/evidence';
import { COMPANY } from './company';
import { useJobList } from './jobs';
import { useJobPages } from './queries';

const TYPING_PAUSE_MS = 300;

const useSettled = (text) => {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
};

/**
 * The user's own matches at once and, for an admin, the crew's after them from the server.
 * `query` is whichever of the two the end of the list waits on.
 */
export const useSearch = (filters, { includesCrew }) => {
  const own = useJobList(filters);
  const isTyping = useSettled(filters.text) !== filters.text;
  const crew = useJobPages(
    [COMPANY, 'search', filters],
    (workspace, cursor) => listCrewJobs(workspace, { ...filters, cursor }),
    { enabled: includesCrew && !isTyping, placeholderData: undefined },
  );

  const isOwnDone = own.query.isSuccess && !own.query.hasNextPage;
  const crewError = includesCrew ? crew.query.error : null;
  const showsCrew = includesCrew && isOwnDone && !crewError;
  const jobs = useMemo(
    () => (showsCrew ? [...own.jobs, ...crew.jobs] : own.jobs),
    [showsCrew, own.jobs, crew.jobs],
  );
  return {
    jobs,
    query: showsCrew ? crew.query : own.query,
    crewError,
    refetch: () => Promise.all([own.query.refetch(), includesCrew && crew.query.refetch()]),
  };
};
