/**
 * What has been typed into forms and not saved. It lives in the user's own database, so it goes
 * with their data, and a job's drafts go with the job. A form is `{name, jobId}`.
 */
export const openDrafts = async (db) => {
  const rows = await db.read((sql) => sql.all('SELECT name, json FROM drafts'));
  const drafts = new Map(rows.map(({ name, json }) => [name, json]));
  const keyOf = ({ name, jobId }) => (jobId ? `${name} ${jobId}` : name);

  return {
    read: (form) => JSON.parse(drafts.get(keyOf(form)) ?? '{}'),
    /** No values removes the draft. It never rejects: on a full disk the form still has the text. */
    write: async (form, values) => {
      const [key, json] = [keyOf(form), JSON.stringify(values)];
      if (json === (drafts.get(key) ?? '{}')) return;
      drafts.set(key, json);
      const save = (sql) =>
        json === '{}'
          ? sql.run('DELETE FROM drafts WHERE name = ?', key)
          : sql.run('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', key, form.jobId, json);
      // Not `db.write`, which would reload the screen and wake the sync at every keystroke.
      await db.read(save).catch(() => {});
    },
  };
};
