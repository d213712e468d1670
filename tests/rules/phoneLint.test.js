import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import { phoneLint } from '../../scripts/phoneLint.js';

const JSX = { languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } };
const SHEET = "const styles = StyleSheet.create({ over: { pointerEvents: 'none' } });";

const complaints = (code, file = 'components/Sample.js') =>
  new Linter().verify(code, [JSX, phoneLint], file).map(({ ruleId }) => ruleId);

test('pointerEvents passes on a View, and on nothing else', () => {
  const forms = [
    (tag) => `<${tag} pointerEvents="none" />`,
    (tag) => `<${tag} style={{ pointerEvents: 'none' }} />`,
    (tag) => `<View style={styles.over}><${tag} style={[a, b && styles.over]} /></View>; ${SHEET}`,
  ];
  for (const form of forms) {
    assert.deepEqual(complaints(form('View')), []);
    assert.deepEqual(complaints(form('Text')), ['phone/view-only-pointer-events']);
  }
  assert.equal(complaints("export const over = { pointerEvents: 'none' };").length, 1);
});

test('what Hermes lacks is refused, but for the browser’s twins', () => {
  for (const code of [
    'list.toSorted()',
    'Object.groupBy(list, kind)',
    'map.keys().filter(isWanted)',
    'new Intl.Segmenter()',
    'Uint8Array.fromBase64(text)',
    'crypto.randomUUID()',
  ]) {
    assert.match(complaints(code, 'rules/sample.js').join(), /^no-restricted-\w+$/, code);
    assert.deepEqual(complaints(code, 'device/sample.web.js'), []);
  }
  assert.deepEqual(complaints('Object.keys(record).map(name); [...map.keys()].map(name)'), []);
});
