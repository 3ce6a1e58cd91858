import { buildSync } from 'esbuild';
import { getFunctionsBuildOptions } from './functions-build-options';

buildSync(getFunctionsBuildOptions('functions/src/index.ts', 'functions'));
