import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '../../hooks/session';
import { locale } from '../../scripts/standins/modules/expo-localization';
import { addRecord } from '../../services/database/outbox';
import { setAcknowledgement, updateJob } from '../../services/jobs/editJob';
import { contentKeyOf } from '../../services/report/contentKey';
import { drawSignature } from '../support/pictures';
import { shoot, sign, startJob as addJob } from '../support/worker';
import { button, chooseSegment, relaunch, startJob, storedJob, tap } from './app';
import { pad } from './fakes/react-native-webview';

/** Calls a service behind the screen's back, as a sync does. */
const behindScreen = (service, ...input) =>
  act(() => service(useSession.getState().workspace, ...input));

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const typed = async (label) => (await screen.findByLabelText(label)).props.value;
const choose = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

const padSays = (data) =>
  fireEvent(screen.getByTestId('web view'), 'message', { nativeEvent: { data } });

const draw = async () => {
  await button('Accept');
  padSays('BEGIN');
  pad.ink = await drawSignature();
};

test('damage is signed for before work, and new wording clears the pad', async () => {
  await startJob();
  const { job } = await storedJob();
  await behindScreen(shoot, job, 'before', { caption: 'Door', isDamage: true });
  await screen.findByText('Have the customer agree the existing damage before you start.');
  await tap('Get signature');
  await tap(/^Sign before work/);
  await screen.findByText('Existing damage: 1 photo');
  // The side of the hand rests on Clear while the finger writes.
  const clear = await button('Clear');
  fireEvent(clear, 'touchStart');
  await draw();
  fireEvent.press(clear);
  fireEvent(clear, 'touchStart');
  padSays('END');
  fireEvent.press(clear);
  await tap('Accept');
  await screen.findByText('Thank you');
  expect(screen.queryByRole('button', { name: 'Complete job' })).toBeNull();
  await tap('Done');
  await screen.findByText('Signed before work');
  await screen.findByText('Pending');

  await behindScreen(shoot, job, 'after');
  await screen.findByText('After (1)');
  await tap('Get signature');
  await draw();
  await behindScreen(setAcknowledgement, job.id, { ackText: 'Other words' });
  await screen.findByText(/so the pad was cleared/);
  await waitFor(() => expect(pad.ink).toBeNull());
  await draw();
  await tap('Accept');
  await tap('Done');
  expect((await storedJob()).outcome.snapshot.ackText).toBe('Other words');

  await screen.findByText('Signed');
  expect(screen.queryByText('Changed since')).toBeNull();
  await behindScreen(shoot, job, 'after');
  await screen.findByText('Changed since');
  await tap('All actions');
  await tap('Complete job');
  await screen.findByText('Complete this job?');
  await tap('Cancel');
  expect((await storedJob()).job.status).toBe('open');
});

test('a typed name and reason are kept, and an empty property is no refusal', async () => {
  await startJob();
  await tap('Get signature');
  await type('Name of the person signing', 'Sample Neighbour');
  await tap('Refuse');
  await screen.findByLabelText('Reason');
  await tap('Back');
  expect(await typed('Name of the person signing')).toBe('Sample Neighbour');

  await tap('Refuse');
  await type('Reason', 'Box is wet');
  await choose('Nobody present');
  expect(screen.queryByLabelText('Who was asked to sign')).toBeNull();
  await choose('Delivery refused');
  expect(await typed('Reason')).toBe('Box is wet');
  await tap('Save');
  await screen.findByText('Delivery refused by Sample Neighbour');
  expect((await storedJob()).outcome.refusalReason).toBe('Box is wet');

  await tap('Record refusal');
  await tap('Replace');
  await type('Reason', 'nobody present');
  await tap('Save');
  await screen.findByText('Unattended: nobody present to sign');
  await tap('Back');
  await screen.findByText('Unattended');
});

test('a completed job in US English: its main button, notes, and a job for the same customer', async () => {
  locale.regionCode = 'US';
  await startJob();
  const { job } = await storedJob();
  await behindScreen(shoot, job, 'before');
  await behindScreen(shoot, job, 'after');
  await behindScreen(sign, job);
  await screen.findByText('Signed');
  await tap('Complete job');
  await screen.findByText(/^Completed [A-Z][a-z]{2} \d+, \d{4}, \d+:\d\d [AP]M$/);

  // The main button is the last one on the screen.
  const mainButton = () => screen.getAllByRole('button').at(-1).props.accessibilityLabel;
  const report = { id: job.id, jobId: job.id, version: 1, generatedAt: job.createdAt };
  const contentKey = await contentKeyOf(await storedJob());
  await behindScreen(({ db }) =>
    db.write((sql) =>
      addRecord(sql, 'reports', {
        ...report,
        photoCount: 2,
        format: 'full',
        draft: false,
        contentKey,
      }),
    ),
  );
  await waitFor(() => expect(mainButton()).toBe('Saved reports'));
  await behindScreen(updateJob, job.id, { siteAddress: '1 Example Road' });
  await waitFor(() => expect(mainButton()).toBe('Generate report'));

  await tap('Add note');
  await type('Note', 'For the office');
  await tap('Save');
  fireEvent.press(await screen.findByRole('switch', { name: 'In report', checked: true }));
  await screen.findByRole('switch', { name: 'In report', checked: false });
  expect(screen.queryByRole('button', { name: 'Edit note' })).toBeNull();

  await tap('Back');
  chooseSegment('Completed');
  fireEvent.press(await screen.findByText('Sample Customer'));
  await tap('New job for this customer');
  expect(await typed('Site address')).toBe('1 Example Road');
  await tap('Save');
  await screen.findByText('Pending');
  await tap('Back');
  await button('Reopen job');
  await tap('Back');
  await waitFor(() => expect(screen.getAllByText('Sample Customer')).toHaveLength(2));
});

test('an unsaved edit comes back in its own form only, with only what was touched', async () => {
  await startJob();
  const { job } = await storedJob();
  await tap('Edit job');
  await type('Phone', '020 7946 0000');
  await tap('Add note');
  await type('Note', 'Half a no');
  await behindScreen(updateJob, job.id, { siteAddress: '1 Example Road' });
  await relaunch();

  await tap('New job');
  expect(await typed('Phone')).toBe('');
  // The reference that the form shows is only a suggestion, and may be taken or stale by Save.
  await behindScreen(addJob, { customerName: 'Second Customer' });
  await type('Customer name', 'Third Customer');
  await tap('Save');
  await tap('Add note');
  expect(await typed('Note')).toBe('');
  expect((await storedJob()).job.reference).toMatch(/-003$/);
  await tap('Cancel');
  await tap('Back');
  fireEvent.press(await screen.findByText('Sample Customer'));
  await tap('Add note');
  expect(await typed('Note')).toBe('Half a no');
  await tap('Cancel');
  await tap('Discard');
  await tap('Edit job');
  expect(await typed('Phone')).toBe('020 7946 0000');
  await behindScreen(updateJob, job.id, { siteAddress: '2 Example Road' });
  await tap('Save');
  await screen.findByText('020 7946 0000');
  await screen.findByText('2 Example Road');
  expect(await behindScreen(({ db }) => db.read((sql) => sql.all('SELECT * FROM drafts')))).toEqual(
    [],
  );
});
