export { default as account } from './account';
export { default as common } from './common';
export { default as jobs } from './jobs';
export { default as pdf } from './pdf';
export { default as signOff } from './signOff';
