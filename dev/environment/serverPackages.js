import { createRequire } from 'node:module';

/** Loads a package from server/node_modules, so that a process holds one copy of pg, express and sharp. */
export const requireServerPackage = createRequire(new URL('../../server/package.json', import.meta.url));
