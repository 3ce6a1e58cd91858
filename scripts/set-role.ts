import { handleSchema, userSchema } from '@domain/schemas/user';
import { setRole } from '../functions/src/users/set-role';
import { createOperatorContext, parseOptions, projectOptionsSchema, runScript } from './operator-script';

const optionsSchema = projectOptionsSchema.extend({ handle: handleSchema, role: userSchema.shape.role.unwrap() });

runScript(async () => {
  const { project, handle, role } = parseOptions(optionsSchema);
  await setRole(createOperatorContext(project), handle, role);
  console.log(`@${handle} now has the role "${role}".`);
});
