// .ci/check-bundle builds the bundle and passes its platform.
import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import {test} from 'node:test';
import {bootBundle} from './bootBundle.mjs';

const budgets = {bytecodeBytes: 7_100_000, signInModuleCount: 1100, homeModuleCount: 1160};

const platform = process.argv[2];
const bundlePath = `build/bundles/${platform}.js`;
const code = readFileSync(bundlePath, 'utf8');
const readStrings = name => JSON.parse(readFileSync(`src/locales/en/${name}.json`, 'utf8'));

function assertWithinBudget(context, name, value) {
  const summary = `${name} is ${value}, and its budget is ${budgets[name]}`;
  context.diagnostic(summary);
  assert.ok(value <= budgets[name], summary);
}

test('the bytecode is within its budget', context => {
  assertWithinBudget(context, 'bytecodeBytes', statSync(`${bundlePath}.hbc`).size);
});

test('a first start reaches sign-in within its budget', async context => {
  const moduleIds = await bootBundle(code, {platform, expectedText: readStrings('auth').sendCode});

  assertWithinBudget(context, 'signInModuleCount', moduleIds.length);
});

test('a start with a stored session loads Home within its budget', async context => {
  const moduleIds = await bootBundle(code, {
    platform,
    session: {
      token: 'session-token',
      user: {id: 'user-1', displayName: 'Tola Adé', createdAt: '2027-01-01T09:00:00Z'},
    },
    expectedText: readStrings('home').emptyTitle,
  });

  assertWithinBudget(context, 'homeModuleCount', moduleIds.length);
});
