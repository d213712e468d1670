// Run by gjs: print.gjs.js IN.html OUT.pdf PAPER_JSON. Prints as expo-print does on iOS, with the
// paper and its margins given to the printer and not in CSS.
/* eslint-disable import/no-unresolved -- These modules are built into gjs. */
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import System from 'system';

const [source, target, paper] = System.programArgs;
const { width, height, margins } = JSON.parse(paper);
const { POINTS } = Gtk.Unit;

Gtk.init(null);
const pageSetup = new Gtk.PageSetup();
pageSetup.set_paper_size(Gtk.PaperSize.new_custom('report', 'report', width, height, POINTS));
for (const [side, points] of Object.entries(margins)) {
  pageSetup[`set_${side}_margin`](points, POINTS);
}

const printSettings = new Gtk.PrintSettings();
printSettings.set_printer('Print to File');
printSettings.set('output-file-format', 'pdf');
printSettings.set('output-uri', GLib.filename_to_uri(target, null));

const webView = new WebKit.WebView();
const operation = new WebKit.PrintOperation({ webView, pageSetup, printSettings });
operation.connect('failed', (_, error) => {
  console.error(error.message);
  System.exit(1);
});
operation.connect('finished', () => Gtk.main_quit());
webView.connect('load-changed', (_, event) => {
  if (event === WebKit.LoadEvent.FINISHED) operation.print();
});
webView.load_html(new TextDecoder().decode(GLib.file_get_contents(source)[1]), null);
Gtk.main();
