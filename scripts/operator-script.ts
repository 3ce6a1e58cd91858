import { initializeApp } from 'firebase-admin/app';
import { mapValues } from 'lodash-es';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { type Context, createContext } from '../functions/src/context';
import { operatorMediaStore } from '../functions/src/operator-media-store';

export const projectOptionsSchema = z.object({ project: z.string('--project PROJECT_ID is required.').min(1) });

/** Parses the command-line options that `schema` names. All of them take a value. */
export function parseOptions<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const { values } = parseArgs({ options: mapValues(schema.shape, () => ({ type: 'string' as const })) });
  const result = schema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

/** Connects with application default credentials. */
export function createOperatorContext(projectId: string): Context {
  return createContext(initializeApp({ projectId }), operatorMediaStore);
}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
