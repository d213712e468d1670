// The library is large, so it is evaluated at the first report and not at launch. `import()` would
// make it a separate download in the browser, where a report must also build with no network.
exports.pdfLibrary = () => require('@cantoo/pdf-lib');

// The same goes for its PNG codec, which only a new logo needs.
exports.pngCodec = () => require('@cantoo/pdf-lib/upng');
