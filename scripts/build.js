import { buildWebIfStale } from './webBuild.js';

buildWebIfStale();
