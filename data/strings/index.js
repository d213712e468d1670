export { default as common } from './common';
export { default as signOff } from './signOff';
