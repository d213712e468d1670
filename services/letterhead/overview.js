import { isAdmin, readActiveMembership } from '../account/membership';
import { readProfile } from '../account/profile';
import { readBusiness, readDefaultAcknowledgement } from './business';

/** Who the user is and what they have set, from the device alone. */
export const loadAccount = (workspace) =>
  workspace.db.read(async (sql) => {
    const membership = await readActiveMembership(sql);
    return {
      userId: workspace.userId,
      profile: await readProfile(sql),
      company: membership?.org ?? null,
      isAdmin: isAdmin(membership),
      isOwner: membership?.org.ownerId === workspace.userId,
      business: await readBusiness(sql, workspace, membership),
      defaultAckText: await readDefaultAcknowledgement(sql),
    };
  });
