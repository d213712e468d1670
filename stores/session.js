import { create } from 'zustand';
import { openWorkspace } from '../services/workspace';

const LOCAL_USER_ID = '00000000-0000-4000-8000-000000000000';

export const useSession = create(() => ({ workspace: null, error: null }));

export const startSession = () =>
  openWorkspace(LOCAL_USER_ID).then(
    (workspace) => useSession.setState({ workspace, error: null }),
    (error) => useSession.setState({ error }),
  );
