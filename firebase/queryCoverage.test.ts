import { existsSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { isIndexed } from '@test/backend/queryIndexes';
import { findSourcePaths } from '@test/backend/sourceFiles';

const sourcePaths = findSourcePaths();

function findSources(pattern: RegExp) {
  return sourcePaths.filter((path) => pattern.test(readFileSync(path, 'utf8')));
}

it('builds Firestore queries only from specs', () => {
  expect(findSources(/\b(where|orderBy)\(/)).toEqual(['src/api/firestore.ts', 'functions/src/core/firestore.ts']);
});

it('declares specs only in queries.ts files', () => {
  const otherPaths = findSources(/\bfilters: \[|createEqualityFilters\(/).filter(
    (path) => !path.endsWith('/queries.ts'),
  );
  expect(otherPaths).toEqual(['domain/src/core/querySpec.ts']);
});

it('has an index test for every queries.ts file', () => {
  const queryPaths = sourcePaths.filter((path) => path.endsWith('/queries.ts'));
  expect(queryPaths.filter((path) => !existsSync(path.replace('.ts', '.test.ts')))).toEqual([]);
});

it('detects a query without a composite index', () => {
  expect(
    isIndexed({ collection: 'posts', filters: [['commentCount', '==', 0]], orderBy: ['createdAtMs', 'desc'] }),
  ).toBe(false);
});
