export { default as account } from './account';
export { default as camera } from './camera';
export { default as common } from './common';
export { default as jobDetail } from './jobDetail';
export { default as jobs } from './jobs';
export { default as photo } from './photo';
export { default as reports } from './reports';
export { default as signOff } from './signOff';
