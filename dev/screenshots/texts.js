import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, '../../common/locales');

/** Returns `t(key)`, with which a scene finds a control in any language. Placeholders stay as they are. */
export function createTextLookup(language) {
  const bundles = globSync(`${language}/**/*.json`, { cwd: LOCALES_DIRECTORY }).map((fileName) =>
    JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, fileName))),
  );

  return function getText(key) {
    const text = bundles
      .map((bundle) => key.split('.').reduce((node, segment) => node?.[segment], bundle))
      .find((value) => typeof value === 'string');
    if (text === undefined) throw new Error(`No ${language} text has the key ${key}`);
    return text;
  };
}
