// Prints what a PDF holds as JSON. Jest cannot load the PDF reader, so it runs this.
import { readFileSync } from 'node:fs';
import { readPdf } from '../support/pdf.js';

console.log(JSON.stringify(await readPdf(readFileSync(new URL(process.argv[2])))));
