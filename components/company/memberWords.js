import { formatCode } from '../../rules/accounts';

/** A member's name, or an open invitation's code. */
export const nameOf = (member) =>
  member.inviteCode ? formatCode(member.inviteCode) : member.displayName || member.email;

/** A member as an option in a dialog. */
export const memberOption = (member) => ({
  title: nameOf(member),
  hint: member.email,
  userId: member.userId,
});
