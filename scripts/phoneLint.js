// Lint for what a browser and Node forgive, but a phone does not.

const VIEWS = ['View', 'Animated.View'];

const viewOnlyPointerEvents = {
  meta: {
    messages: { notView: 'Android heeds pointerEvents only on a View. Wrap this in one.' },
  },
  create: (context) => {
    const { sourceCode } = context;
    const members = [];
    const styles = [];
    const isOnView = (node) => {
      const attribute = [...sourceCode.getAncestors(node), node].findLast(
        ({ type }) => type === 'JSXAttribute',
      );
      return (
        ['style', 'pointerEvents'].includes(attribute?.name.name) &&
        VIEWS.includes(sourceCode.getText(attribute.parent.name))
      );
    };
    const check = (node) => isOnView(node) || context.report({ node, messageId: 'notView' });

    /** Where the file uses the sheet's style that holds `property`; failing that, the property. */
    const usesOf = (property) => {
      const entry = property.parent.parent;
      const sheetName = entry.parent.parent.parent?.id?.name;
      const path = `${sheetName}.${entry.key?.name}`;
      const uses = members.filter((member) => sourceCode.getText(member) === path);
      return uses.length > 0 ? uses : [property];
    };

    return {
      'JSXAttribute[name.name="pointerEvents"]': check,
      'ObjectExpression > Property[key.name="pointerEvents"]': (node) => styles.push(node),
      MemberExpression: (node) => members.push(node),
      'Program:exit': () => styles.flatMap(usesOf).forEach(check),
    };
  },
};

const message = 'Hermes, the phone’s JavaScript engine, lacks this.';

const LACKING_STATICS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const LACKING_METHODS = ['toSorted', 'toBase64', 'toHex'];
const LACKING_GLOBALS = ['Buffer', 'crypto', 'document', 'Iterator', 'localStorage', 'WebAssembly'];

// A helper called straight on an iterator, as in `map.keys().filter(…)`.
const ITERATOR_HELPER = [
  'MemberExpression',
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]',
  '[object.callee.object.name!="Object"]',
].join('');

export const phoneLint = {
  files: [
    '{App,index}.js',
    '{components,data,device,hooks,navigation,rules,screens,services,utils}/**',
  ],
  ignores: ['**/*.web.js', 'device/columnPrinter/**'],
  plugins: { phone: { rules: { 'view-only-pointer-events': viewOnlyPointerEvents } } },
  rules: {
    'phone/view-only-pointer-events': 'error',
    'no-restricted-globals': ['error', ...LACKING_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...LACKING_METHODS.map((property) => ({ property, message })),
      ...Object.entries(LACKING_STATICS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
    ],
    'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message }],
  },
};
