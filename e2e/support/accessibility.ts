import {expect} from '@playwright/test';
import {readFileSync} from 'node:fs';

const axeSource = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Returns the serious and critical violations. It runs in the browser. */
async function listSeriousViolations() {
  const {violations} = await window.axe.run({resultTypes: ['violations']});
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes.map(node => node.target).join(', ')}`);
}

/** Fails on any serious or critical axe violation on a guest page. */
export async function expectAccessible(page) {
  expect(page.frames(), 'axe is injected into the main frame only').toHaveLength(1);
  await page.evaluate(axeSource);
  expect(await page.evaluate(listSeriousViolations)).toEqual([]);
}
