import { rebuildDerivedData } from '../functions/src/rebuild/rebuild-derived-data';
import { createOperatorContext, parseOptions, projectOptionsSchema, runScript } from './operator-script';

runScript(async () => {
  const context = createOperatorContext(parseOptions(projectOptionsSchema).project);
  if (!context.mediaStore) {
    throw new Error('operatorMediaStore is null, so a rebuild would hide every place. See docs/functions.md.');
  }
  const differenceCount = await rebuildDerivedData(context);
  console.log(`Corrected ${differenceCount} documents.`);
});
