import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAMERA_COLOUR } from '../support/browser.js';
import { serveApp } from '../support/browserApp.js';
import {
  createJob,
  doWholeJob,
  download,
  drawOnPad,
  generateAndRead,
  generateReport,
  photographJob,
  saveText,
} from '../support/browserJob.js';
import { isNear, readPdf } from '../support/pdf.js';

const openPhone = serveApp();

// Nothing on the screen tells when a draft has been written, so the database's worker is watched.
// The app sends it a message only once the one before has been answered.
const watchDatabase = () => {
  window.sentToDatabase = [];
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, ...rest) {
    window.sentToDatabase.push(JSON.stringify(message));
    postMessage.call(this, message, ...rest);
  };
};

const waitUntilWritten = ({ page }, text) =>
  page.waitForFunction(
    (wanted) => window.sentToDatabase.slice(0, -1).some((sent) => sent.includes(wanted)),
    text,
  );

test('acceptance 2, 6 and 7: a first job that the customer does not sign', async (t) => {
  const phone = await openPhone(t);

  await t.test(
    'acceptance 2: an empty customer name shows an inline error and saves nothing',
    async () => {
      await phone.tap('New job');
      await phone.field('Phone').fill('06.39.98.00.00');
      await phone.tap('Save');
      await phone.see('Enter the customer’s name.');

      await phone.tap('Back');
      await phone.tap('Keep editing');
      assert.equal(await phone.field('Phone').inputValue(), '06.39.98.00.00');
      await phone.tap('Back');
      await phone.tap('Discard');
      await phone.see('No jobs yet');
    },
  );

  await t.test(
    'acceptance 6: completing without an outcome names the missing signature or refusal',
    async () => {
      await createJob(phone);
      await photographJob(phone);
      await phone.tap('Complete job');
      const dialog = await phone.page.getByRole('dialog').innerText();
      assert.match(dialog, /Customer signature or refusal/);
      assert.doesNotMatch(dialog, /photo/);
      await phone.tap(phone.page.getByRole('dialog').getByRole('button').last());
    },
  );

  await t.test(
    'acceptance 7: a refusal shows as refused, and its reason is in the report',
    async () => {
      await phone.tap('Record refusal');
      await phone.tap('Save');
      await phone.see('Choose or type a reason.');
      await phone.tap(phone.page.getByRole('radio', { name: 'Customer left' }));
      await phone.tap('Save');
      await phone.see('Refused');
      assert.match((await generateAndRead(phone)).pages[0].text, /Customer left/);
    },
  );
});

test('acceptance 8: a job that is signed and completed', async (t) => {
  const phone = await openPhone(t, { needsWholeBrowser: true });

  await t.test(
    'acceptance 8: twelve taps, offline, open a completed job’s PDF with no DRAFT',
    async () => {
      // A first sync that is cut off would change what the empty lists say.
      await phone.see('No jobs yet');
      await phone.context.setOffline(true);
      phone.taps = 0;
      await createJob(phone);
      await doWholeJob(phone);
      await generateReport(phone);
      const [tab] = await Promise.all([phone.context.waitForEvent('page'), phone.tap('Open PDF')]);
      assert.ok(phone.taps <= 12, `${phone.taps} taps`);

      await tab.waitForURL(/^blob:/, { waitUntil: 'commit' });
      const bytes = await phone.page.evaluate(
        async (url) => [...(await (await fetch(url)).bytes())],
        tab.url(),
      );
      const pdf = await readPdf(bytes);
      assert.match(pdf.text, /version 1/i);
      assert.doesNotMatch(pdf.text, /DRAFT/);
      assert.equal(pdf.pictures.filter(({ colour }) => isNear(colour, CAMERA_COLOUR)).length, 2);

      const signature = pdf.pages[0].pictures.find(({ colourAt }) =>
        isNear(colourAt(0.99, 0.99), [255, 255, 255]),
      );
      const acrossTheMiddle = Array.from({ length: 500 }, (_, step) =>
        signature.colourAt(step / 500, 0.45),
      );
      assert.ok(
        acrossTheMiddle.some(([red]) => red < 60),
        'the signature has dark ink',
      );
      await tab.close();
      await phone.tap('Back');
    },
  );

  await t.test('a completed job is locked, lists under Completed, and can be deleted', async () => {
    await phone.see('Completed');
    assert.equal(await phone.button('Add before').count(), 0);
    await phone.tap(phone.page.getByRole('button', { name: /^Photo B1/ }));
    await phone.see('Locked, because the job is completed. Reopen the job to change it.');
    assert.equal(await phone.button('Mark damage').count(), 0);
    assert.equal(await phone.button('Delete photo').count(), 0);
    await phone.tap('Close');
    await phone.tap('Back');

    await phone.tap('Open');
    await phone.see('No open jobs');
    await phone.tap('Completed');
    await phone.tap(phone.text('Sample Customer'));
    await phone.tap('Delete job');
    await phone.tap('Delete');
    await phone.see('No completed jobs');
  });
});

test('acceptance 9: a job that stays open', async (t) => {
  const phone = await openPhone(t);

  await t.test(
    'acceptance 9: an open job’s report has DRAFT on every page, and goes out of date',
    async () => {
      await createJob(phone, 'Sample Customer', {
        Reference: 'INV/2027:04',
        'Job notes': `${'A line of the note.\n'.repeat(90)}The end.`,
      });
      await phone.button('Generate report').dblclick();
      const { name, bytes } = await download(phone);
      const { pages, text } = await readPdf(bytes);
      assert.match(name, /INV-2027-04.*\.pdf$/);
      assert.ok(pages.length > 1);
      for (const page of pages) assert.match(page.text, /DRAFT/);
      assert.match(text, /The end\./);

      await phone.tap('Back');
      await phone.tap('Add note');
      await saveText(phone, 'One more thing', 'Note');
      await phone.tap('Saved reports');
      await phone.see('Out of date');
      await phone.see('The job has changed since this version was made.');
      assert.equal(await phone.page.getByRole('button', { name: /^Version \d/ }).count(), 1);
      await phone.tap('Back');
    },
  );

  await t.test(
    'the pad does not scroll the page, refuses a dot, and is replaced only on a yes',
    async () => {
      await phone.tap('Edit acknowledgement');
      await saveText(phone, 'I agree to a long list of terms. '.repeat(60), 'Acknowledgement');
      await phone.tap('Get signature');
      await drawOnPad(phone, [[0.5, 0.5]]);
      await phone.tap('Accept');
      await phone.see('Sign in the box first. A dot is not enough.');

      const heading = phone.text('Sample Customer');
      const { y } = await heading.boundingBox();
      await drawOnPad(
        phone,
        [0.9, 0.7, 0.5, 0.3, 0.1].map((down) => [0.5, down]),
      );
      assert.equal((await heading.boundingBox()).y, y);
      await phone.field('Name of the person signing').fill('Sample Neighbour');
      await phone.tap('Accept');
      await phone.tap('Done');
      await phone.see('Signed by Sample Neighbour');

      await phone.tap('Get signature');
      await phone.tap('Replace');
      await phone.tap('Refuse');
      await phone.field('Reason').fill('Changed their mind');
      await phone.tap('Save');
      await phone.see('Changed their mind');
    },
  );
});

test('a sign-off on a 360 × 640 screen', async (t) => {
  const phone = await openPhone(t, { width: 360, height: 640, initScript: watchDatabase });
  const { page } = phone;
  const nameField = phone.field('Name of the person signing');
  const bottomOf = async (target) => {
    const { y, height } = await target.boundingBox();
    return y + height;
  };
  const padTop = async () => (await page.getByLabel('Signature pad').boundingBox()).y;

  await t.test('half a new job outlives the app, and leaves the next form empty', async () => {
    await phone.tap('New job');
    await phone.field('Customer name').fill('Sample Customer');
    await phone.field('Private note').fill('Key safe 4711');
    await phone.field('Site address').fill('Flat 12, Example Buildings\n'.repeat(10));
    await waitUntilWritten(phone, 'Flat 12');
    await page.reload();
    await phone.tap('New job');
    assert.equal(await phone.field('Private note').inputValue(), 'Key safe 4711');
    await phone.tap('Save');
    await phone.button('All actions').waitFor();
    await phone.see('Key safe 4711');
    await phone.tap('Back');
    await phone.tap('New job');
    assert.equal(await phone.field('Customer name').inputValue(), '');
    await phone.tap('Back');
    await phone.tap(phone.text('Sample Customer'));
  });

  await t.test('the wording and the name are in sight, whatever the address', async () => {
    await photographJob(phone);
    await phone.tap('Get signature');
    await nameField.waitFor();
    assert.ok((await bottomOf(nameField)) <= (await padTop()));
    await phone.text('Key safe 4711').waitFor({ state: 'hidden' });
  });

  await t.test('a swipe out of the pad is no signature', async () => {
    await drawOnPad(
      phone,
      [0.03, -0.1, -0.4, -0.8].map((down) => [0.5, down]),
    );
    await phone.tap('Accept');
    await phone.see('Sign in the box first. A dot is not enough.');
    await phone.tap('Clear');
    await phone.tap('Back');
  });

  await t.test('long wording is read to its end before Accept takes the signature', async () => {
    await phone.tap('Edit acknowledgement');
    await saveText(phone, 'I agree to a long list of terms. '.repeat(16), 'Acknowledgement');
    await phone.tap('Get signature');
    await drawOnPad(phone);
    await phone.tap('Accept');
    await phone.see('Read the wording and check the name, then tap Accept.');
    await nameField.scrollIntoViewIfNeeded();
    await phone.button('Read on').waitFor({ state: 'detached' });
  });

  await t.test('after Accept, nothing stands where it was', async () => {
    const accept = await phone.button('Accept').boundingBox();
    await phone.tap('Accept');
    await phone.see('Please hand the phone back.');
    for (const name of ['Complete job', 'Done']) {
      assert.ok((await bottomOf(phone.button(name))) < accept.y, name);
    }
  });
});
