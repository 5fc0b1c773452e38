import { readdirSync } from 'node:fs';

/** Returns the paths of the production source of app, domain and functions. */
export function findSourcePaths() {
  return ['src', 'domain/src', 'functions/src']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => `${directory}/${name}`),
    )
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path));
}
