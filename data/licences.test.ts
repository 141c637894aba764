import { dependencies } from '../package.json';
import licences from './licences.json';

test('every runtime dependency has a licence entry', () => {
  const listedNames = licences.flatMap(({ names }) => names);
  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
