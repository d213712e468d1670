import { Problem } from '../../rules/problems.js';
import { newCode } from './secrets.js';

const MEMBERSHIP_COLUMNS = `memberships.id, org_id AS "orgId", user_id AS "userId", role, status`;
const INVITE_COLUMNS = `
  CASE status WHEN 'invited' THEN invite_code END AS "inviteCode",
  CASE status WHEN 'invited' THEN invite_expires_at END AS "inviteExpiresAt"`;

export const readOrg = (sql, orgId) =>
  sql.first(
    `SELECT id, name, contact_line AS "contactLine", owner_id AS "ownerId", created_at AS "createdAt",
            (SELECT key FROM media WHERE record_id = orgs.id AND kind = 'logo') AS "logoKey"
     FROM orgs WHERE id = $1`,
    orgId,
  );

/** The caller's active membership, or else the latest one; and every company that they have left. */
export const readMemberships = async (sql) => {
  const memberships = await sql.all(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE user_id = me()
     ORDER BY removed_at DESC NULLS FIRST`,
  );
  const [latest] = memberships;
  return {
    membership: latest ? { ...latest, org: await readOrg(sql, latest.orgId) } : null,
    removedOrgIds: memberships
      .filter(({ status }) => status === 'removed')
      .map(({ orgId }) => orgId),
  };
};

/** The id of the company that the caller is an admin of, which must be `orgId` if that is given. */
export const requireAdmin = async (sql, orgId) => {
  const { id } = await sql.first('SELECT admin_org() AS id');
  if (!id || (orgId && orgId !== id)) throw new Problem('adminOnly');
  return id;
};

export const createOrg = async (sql, name) =>
  readOrg(sql, (await sql.first('SELECT create_org($1) AS id', name)).id);

export const renameOrg = async (sql, orgId, name) => {
  await requireAdmin(sql, orgId);
  await sql.run('UPDATE orgs SET name = $2 WHERE id = $1', orgId, name);
  return readOrg(sql, orgId);
};

export const setContactLine = async (sql, orgId, contactLine) => {
  await requireAdmin(sql, orgId);
  await sql.run('UPDATE orgs SET contact_line = $2 WHERE id = $1', orgId, contactLine);
  return readOrg(sql, orgId);
};

export const removeLogo = async (sql, orgId) => {
  await requireAdmin(sql, orgId);
  await sql.run("DELETE FROM media WHERE record_id = $1 AND kind = 'logo'", orgId);
};

export const transferOrg = async (sql, orgId, userId) => {
  await sql.run('SELECT transfer_org($1, $2)', orgId, userId);
  return readOrg(sql, orgId);
};

export const deleteOrg = async (sql, orgId) => {
  await setContactLine(sql, orgId, null);
  await sql.run('SELECT delete_org($1)', orgId);
};

export const createInvite = async (sql, orgId) => {
  await requireAdmin(sql, orgId);
  return sql.first(
    `INSERT INTO memberships (org_id, role, status, invite_code, invite_expires_at)
     VALUES ($1, 'crew', 'invited', $2, now() + interval '7 days')
     RETURNING ${MEMBERSHIP_COLUMNS}, ${INVITE_COLUMNS}`,
    orgId,
    newCode(),
  );
};

export const acceptInvite = async (sql, inviteCode) => {
  await sql.run('SELECT accept_invite($1)', inviteCode);
  return (await readMemberships(sql)).membership;
};

export const listMembers = async (sql, orgId) => {
  await requireAdmin(sql, orgId);
  return sql.all(
    `SELECT ${MEMBERSHIP_COLUMNS}, ${INVITE_COLUMNS}, email,
            nullif(display_name, '') AS "displayName"
     FROM memberships LEFT JOIN users ON users.id = user_id
     WHERE org_id = $1 AND (status <> 'invited' OR invite_expires_at > now())
     ORDER BY status, memberships.created_at`,
    orgId,
  );
};

export const removeMember = (sql, orgId, membershipId) =>
  sql.run('SELECT remove_member($1, $2)', orgId, membershipId);
