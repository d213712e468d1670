// What an account that the server no longer has left on this phone. It is shown only to the same
// email address, or to the sign-in that took its place while its jobs were open on the screen.
import { readProfile } from '../account/profile';
import { readSetting, writeSetting } from '../database/settings';
import { eraseUserData, listUserIds, openUserData } from '../workspace';
import { askAccountLoss, mayEraseUnasked, readAccountLoss } from './lostAccount';
import { moveJobs } from './moveJobs';

/** `successor` is `{userId, isMoving}`, or null once the account has signed in again. */
export const writeSuccessor = (sql, successor) => writeSetting(sql, 'successor', successor);

const readDetails = async (sql, userId) => ({
  profile: await readProfile(sql),
  successor: await readSetting(sql, 'successor'),
  knownLoss: await readAccountLoss(sql),
  ...(await sql.first(
    'SELECT count(*) AS jobCount FROM jobs WHERE ownerId = ? AND NOT deleted',
    userId,
  )),
});

const withUserData = async (userId, task) => {
  const data = await openUserData(userId);
  return task(data).finally(data.db.close);
};

/** Gives `{offer}` if the user has a choice to make, and `{isSpent: true}` if the data can go. */
const review = async (earlier, workspace) => {
  const { userId } = earlier;
  const details = await earlier.db.read((sql) => readDetails(sql, userId));
  const { profile, successor, knownLoss, jobCount } = details;
  // Its database was erased, and the app was killed before its files were.
  if (!profile) return { isSpent: true };

  const isSuccessor = successor?.userId === workspace.userId;
  if (successor?.isMoving) {
    if (isSuccessor) await moveJobs(earlier, workspace);
    return { isSpent: isSuccessor };
  }
  const { email } = await workspace.db.read(readProfile);
  if (!isSuccessor && profile.email !== email) return {};

  const loss = knownLoss ?? (await askAccountLoss(earlier));
  if (!loss) return {};
  if (jobCount === 0 || (await mayEraseUnasked(earlier, loss))) return { isSpent: true };
  return { offer: { userId, email: profile.email, loss, jobCount } };
};

/**
 * The `{userId, email, loss, jobCount}` of an earlier account whose jobs the user must move or erase,
 * or null. On the way it finishes a move that was cut short, and erases what needs no question.
 */
export const findEarlierAccount = async (workspace) => {
  for (const userId of await listUserIds()) {
    if (userId === workspace.userId) continue;
    const { offer, isSpent } = await withUserData(userId, (data) => review(data, workspace));
    if (isSpent) await eraseUserData(userId);
    if (offer) return offer;
  }
  return null;
};

export const moveEarlierJobs = async (workspace, { userId }) => {
  await withUserData(userId, async (earlier) => {
    const successor = { userId: workspace.userId, isMoving: true };
    await earlier.db.write((sql) => writeSuccessor(sql, successor));
    await moveJobs(earlier, workspace);
  });
  await eraseUserData(userId);
};

export const eraseEarlierJobs = (workspace, { userId }) => eraseUserData(userId);
