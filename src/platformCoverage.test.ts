import {readFileSync} from 'node:fs';
import path from 'node:path';
import {listPlatformModules, listPlatformTests} from '../jest/platformFiles';

function listImportedModules(file) {
  return [...readFileSync(file, 'utf8').matchAll(/from '(\..+)'/g)].map(([, specifier]) =>
    path.resolve(path.dirname(file), specifier),
  );
}

test('each module that reads Platform is imported by a test that runs on both platforms', () => {
  const testedModules = listPlatformTests().flatMap(listImportedModules);

  const untestedModules = listPlatformModules().filter(
    file => !testedModules.includes(file.replace(/\.tsx?$/, '')),
  );

  expect(untestedModules).toEqual([]);
});
