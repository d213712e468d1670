import { useEffect, useRef, useState } from 'react';
import { Problem } from '../rules/problems';
import { generateReport } from '../services/report/generateReport';
import { listReports } from '../services/report/listReports';
import * as remoteFiles from '../services/sync/remoteFiles';
import { inWorkspace, LOCAL, useWorkspaceQuery } from './queries';

export const fetchReportFile = inWorkspace(remoteFiles.fetchReportFile);

export const useReports = (jobId) =>
  useWorkspaceQuery([LOCAL, 'reports', jobId], (workspace) => listReports(workspace, jobId));

/** One build at a time, with its `progress`, then its `report` or `error`. Leaving cancels it. */
export const useReportBuild = (jobId) => {
  const running = useRef(null);
  const [state, setState] = useState({});
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  const start = async (format) => {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (progress) => signal.aborted || setState({ progress });
    const cancelled = new Promise((_, reject) => {
      signal.addEventListener('abort', () => reject(new Problem('reportCancelled')));
    });
    onProgress({ stage: 'fetching', fraction: 0 });
    try {
      await Promise.race([inWorkspace(remoteFiles.fetchJobFiles)(jobId), cancelled]);
      setState({
        report: await inWorkspace(generateReport)(jobId, { format, onProgress, signal }),
      });
    } catch (error) {
      setState({ error });
    }
    running.current = null;
  };

  return { ...state, start, cancel };
};
