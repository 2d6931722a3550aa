import { parseArgs } from 'node:util';
import { SetupError } from '../environment/SetupError.js';

const USAGE = 'Usage: npm run screenshots -- [APP [SCENE…]] [--variants=NAME,…]';

function parseArguments(args) {
  try {
    return parseArgs({ args, allowPositionals: true, options: { variants: { type: 'string' } } });
  } catch (error) {
    throw new SetupError(`${error.message}. ${USAGE}`);
  }
}

/** Returns the items that `names` lists, or all of them when it is empty. */
function selectByName(items, names, description) {
  const knownNames = [...new Set(items.map(({ name }) => name))];
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new SetupError(
      `Expected ${description} among ${knownNames.join(', ')}; received "${unknownName}".`,
    );
  }
  return names.length === 0 ? items : items.filter(({ name }) => names.includes(name));
}

/** Returns `{ app, captures }` for each app that the command line selects. A capture is `{ scene, variant }`. */
export function selectCaptures(apps, args) {
  const { positionals, values } = parseArguments(args);
  const selectedApps = selectByName(apps, positionals.slice(0, 1), 'an app');
  const variants = selectByName(
    selectedApps.flatMap((app) => app.scenes).flatMap((scene) => scene.variants),
    values.variants?.split(',') ?? [],
    'a variant',
  );

  return selectedApps.map((app) => ({
    app,
    captures: selectByName(app.scenes, positionals.slice(1), 'a scene').flatMap((scene) =>
      scene.variants.filter((variant) => variants.includes(variant)).map((variant) => ({ scene, variant })),
    ),
  }));
}
