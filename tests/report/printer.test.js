import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { printHtml } from '../../device/printer.js';
import { printer } from '../../scripts/standins/modules/expo-print.js';
import { paperFor } from '../../services/report/paper.js';

let calls;
beforeEach(() => {
  mock.timers.enable({ apis: ['setTimeout'] });
  calls = [];
  printer.intercept = () => new Promise((answer, fail) => calls.push({ answer, fail }));
});
afterEach(() => {
  mock.timers.reset();
  printer.intercept = null;
});

const print = async () => Buffer.from(await printHtml('<p>Sample</p>', paperFor('GB'))).toString();

const wait = async (seconds) => {
  await settle();
  mock.timers.tick(seconds * 1000);
  await settle();
};

for (const [index, name] of ['the first, which was only slow,', 'the second'].entries()) {
  test(`a silent print is tried again after 20 s, and ${name} may answer`, async () => {
    const printing = print();
    await wait(19);
    assert.equal(calls.length, 1);
    await wait(1);
    assert.equal(calls.length, 2);
    calls[index].answer('the file');
    assert.equal(await printing, 'the file');
  });
}

test('a slow print still counts when the second try fails', async () => {
  const printing = print();
  await wait(20);
  calls[1].fail(new Error('Busy'));
  await wait(1);
  calls[0].answer('the file');
  assert.equal(await printing, 'the file');
});

test('a printer that never answers is tried twice, then times out', async () => {
  const refusal = assert.rejects(print(), { code: 'printTimedOut' });
  await wait(20);
  await wait(60);
  await refusal;
  assert.equal(calls.length, 2);
});

test('a printer’s own error is not tried again', async () => {
  const refusal = assert.rejects(print(), /No room/);
  await wait(1);
  calls[0].fail(new Error('No room'));
  await refusal;
  assert.equal(calls.length, 1);
});
