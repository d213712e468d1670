import { z } from 'zod';
import { companyForm, contactLineForm, inviteForm } from '../../rules/accounts.js';
import { id, validate } from '../../rules/fields.js';
import { startRemovingFiles } from '../services/media/discards.js';
import * as orgs from '../services/orgs.js';
import { withinLimits } from '../services/rateLimits.js';

const pathIds = z.object({ orgId: id, membershipId: id.optional() });
const transferBody = z.object({ userId: id });

/** A handler that runs `work(sql, pathIds, body)` as the caller. */
const inOrg = (work, bodySchema) => (request) => {
  const ids = validate(pathIds, request.params);
  const body = bodySchema && validate(bodySchema, request.body);
  return request.asUser((sql) => work(sql, ids, body));
};

export const orgRoutes = async (app, { context }) => {
  const removal = (work) => async (request) => {
    await inOrg(work)(request);
    await startRemovingFiles(context);
    return {};
  };

  app.post('/orgs', (request) => {
    const { name } = validate(companyForm, request.body);
    return request.asUser((sql) => orgs.createOrg(sql, name));
  });

  app.patch(
    '/orgs/:orgId',
    inOrg((sql, { orgId }, { name }) => orgs.renameOrg(sql, orgId, name), companyForm),
  );

  app.put(
    '/orgs/:orgId/contact-line',
    inOrg(
      (sql, { orgId }, body) => orgs.setContactLine(sql, orgId, body.contactLine),
      contactLineForm,
    ),
  );

  app.post(
    '/orgs/:orgId/transfer',
    inOrg((sql, { orgId }, { userId }) => orgs.transferOrg(sql, orgId, userId), transferBody),
  );

  app.delete(
    '/orgs/:orgId',
    removal((sql, { orgId }) => orgs.deleteOrg(sql, orgId)),
  );

  app.delete(
    '/orgs/:orgId/logo',
    removal((sql, { orgId }) => orgs.removeLogo(sql, orgId)),
  );

  app.get(
    '/orgs/:orgId/members',
    inOrg(async (sql, { orgId }) => ({ members: await orgs.listMembers(sql, orgId) })),
  );

  app.delete(
    '/orgs/:orgId/members/:membershipId',
    removal((sql, { orgId, membershipId }) => orgs.removeMember(sql, orgId, membershipId)),
  );

  app.post(
    '/orgs/:orgId/invites',
    inOrg((sql, { orgId }) => orgs.createInvite(sql, orgId)),
  );

  app.post('/invites/accept', (request) => {
    const { inviteCode } = validate(inviteForm, request.body);
    const caller = { address: request.ip, account: request.session.userId };
    return withinLimits(context.db, 'acceptInvite', caller, () =>
      request.asUser((sql) => orgs.acceptInvite(sql, inviteCode)),
    );
  });
};
