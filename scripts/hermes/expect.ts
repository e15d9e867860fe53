import {
  ASYMMETRIC_MATCHERS_OBJECT,
  chai,
  customMatchers,
  GLOBAL_EXPECT,
  JestAsymmetricMatchers,
  JestChaiExpect,
  JestExtend,
  setState,
  type ExpectStatic,
} from '@vitest/expect';

// Vitest's own matchers, put together without its runner, which needs Node.

for (const plugin of [JestExtend, JestChaiExpect, JestAsymmetricMatchers]) chai.use(plugin);

export const expect = Object.assign(
  (value: unknown, message?: string) => chai.expect(value, message),
  chai.expect,
  Reflect.get(globalThis, ASYMMETRIC_MATCHERS_OBJECT),
  { unreachable: (message?: string) => chai.assert.fail(message) },
) as ExpectStatic;

Reflect.set(globalThis, GLOBAL_EXPECT, expect);
setState({}, expect);
Reflect.get(chai.expect, 'extend')(expect, customMatchers);
