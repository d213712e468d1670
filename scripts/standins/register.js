// `node --import ./scripts/standins/register.js` runs the app's services, through the phone's own
// files in device/, with a stand-in in each native module's place.
import { register } from 'node:module';

register('./resolve.js', import.meta.url);
