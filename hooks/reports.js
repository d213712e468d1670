import { useEffect, useRef, useState } from 'react';
import { Problem } from '../rules/problems';
import { loadJob } from '../services/jobs/jobView';
import { generateReport } from '../services/report/generateReport';
import { listReports } from '../services/report/listReports';
import { isFullTooLarge } from '../services/report/photoFiles';
import * as remoteFiles from '../services/sync/remoteFiles';
import { inWorkspace, LOCAL, useWorkspaceQuery } from './queries';

export const fetchReportFile = inWorkspace(remoteFiles.fetchReportFile);

export const useReports = (jobId) =>
  useWorkspaceQuery([LOCAL, 'reports', jobId], (workspace) => listReports(workspace, jobId));

export const useIsFullTooLarge = (jobId) =>
  useWorkspaceQuery([LOCAL, 'isFullTooLarge', jobId], async (workspace) =>
    isFullTooLarge((await loadJob(workspace, jobId)).photos),
  ).data;

/**
 * One build at a time, with its `progress`, then its `report` or `error`. Leaving cancels it, and
 * so does starting one in another format.
 */
export const useReportBuild = (jobId) => {
  const running = useRef(null);
  const [state, setState] = useState({});
  const cancel = () => running.current?.controller.abort();
  useEffect(() => cancel, []);

  const start = async (format) => {
    if (running.current?.format === format) return;
    cancel();
    const build = { format, controller: new AbortController() };
    running.current = build;
    const { signal } = build.controller;
    const onProgress = (progress) => signal.aborted || setState({ progress });
    const cancelled = new Promise((_, reject) => {
      signal.addEventListener('abort', () => reject(new Problem('reportCancelled')));
    });
    onProgress({ stage: 'fetching', fraction: 0 });
    const result = await Promise.race([
      inWorkspace(remoteFiles.fetchUploadedFiles)(jobId),
      cancelled,
    ])
      .then(() => inWorkspace(generateReport)(jobId, { format, onProgress, signal }))
      .then(
        (report) => ({ report }),
        (error) => ({ error }),
      );
    if (running.current !== build) return;
    running.current = null;
    setState(result);
  };

  return { ...state, start, cancel };
};
