// Drives the whole app, on the phone's own files in device/, a real SQLite and real files.
import { randomUUID } from 'node:crypto';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../../App';
import { writeSecret } from '../../device/secrets';
import { queryClient } from '../../hooks/queries';
import { signOut, useSession } from '../../hooks/session';
import { closePrinter } from '../../scripts/standins/modules/expo-print';
import { phone, removePhones, switchToNewPhone } from '../../scripts/standins/phone';
import { writeProfile } from '../../services/account/profile';
import { listJobs } from '../../services/jobs/jobIndex';
import { loadJob } from '../../services/jobs/jobView';
import { noteFirstPullDone } from '../../services/sync/pull';
import { closeWorkspace, openWorkspace } from '../../services/workspace';
import { drawSignature } from '../support/pictures';
import { camera } from './fakes/expo-camera';
import { pad } from './fakes/react-native-webview';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Real disks and databases answer when they will, so the tests wait on the screen, not on act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  camera.reset();
  pad.ink = null;
  switchToNewPhone();
  phone.os = Platform.OS;
});

afterEach(async () => {
  await signOut();
  useSession.setState({ isStarted: false });
  queryClient.clear();
});

afterAll(async () => {
  await closePrinter();
  removePhones();
});

export const button = (name) => screen.findByRole('button', { name, disabled: false });

export const tap = async (name) => {
  fireEvent.press(await button(name));
};

/** Opens the app with no network, for a user who signed in on an earlier day. */
export const launch = async () => {
  const userId = randomUUID();
  const workspace = await openWorkspace(userId);
  await workspace.db.write((sql) => writeProfile(sql, { displayName: 'Sample Worker' }));
  await noteFirstPullDone(workspace);
  await closeWorkspace(workspace);
  await writeSecret(
    'session',
    JSON.stringify({ userId, tokens: { accessToken: 'a', refreshToken: 'r' } }),
  );
  render(<App />);
};

/** Ends the app where it is, and opens it again on the same disk. */
export const relaunch = async () => {
  const { workspace } = useSession.getState();
  screen.unmount();
  await workspace.sync.stop();
  await closeWorkspace(workspace);
  useSession.setState({ isStarted: false, workspace: null });
  render(<App />);
};

export const startJob = async () => {
  await launch();
  await tap('New job');
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Sample Customer');
  await tap('Save');
  await button('Add before');
};

export const cameraView = () => screen.findByTestId('camera');

export const openCamera = async (action = 'Add before') => {
  await tap(action);
  fireEvent(await cameraView(), 'cameraReady');
};

export const takePhoto = async () => {
  await tap('Take photo');
  await screen.findByRole('button', { name: 'Take photo', busy: false });
};

/** iOS's control is one native view; Android's has a button for each segment. */
export const chooseSegment = (text) => {
  const control = screen.UNSAFE_root.findAll((node) => node.props.values?.includes(text)).at(-1);
  const selectedSegmentIndex = control.props.values.indexOf(text);
  act(() => control.props.onChange({ nativeEvent: { selectedSegmentIndex, value: text } }));
};

export const sign = async () => {
  await tap('Get signature');
  await button('Accept');
  pad.ink = await drawSignature();
  await tap('Accept');
};

/** The newest job as it is stored, once the photo queue is done. */
export const storedJob = async () => {
  const { workspace } = useSession.getState();
  await act(workspace.photoQueue.idle);
  return loadJob(workspace, (await listJobs(workspace)).jobs[0].id);
};
