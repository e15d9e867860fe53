import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { SIGNED_IN_ROUTES } from './SessionGate';

test('every route but these opens only after sign-in', () => {
  const routes = readdirSync(join(__dirname, '../../app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => file.replace(/\.tsx$/, ''));
  const open = routes.filter(
    (route) => !SIGNED_IN_ROUTES.some((name) => route === name || route.startsWith(`${name}/`)),
  );
  expect(open.sort()).toEqual([
    '(auth)/screen-lock',
    '(auth)/sign-in',
    '+not-found',
    '_layout',
    'signed-in',
  ]);
});
