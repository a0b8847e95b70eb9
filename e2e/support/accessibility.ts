import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** Fails on any serious or critical axe violation on a guest page. */
export async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes.map(node => node.target).join(', ')}`);
  expect(seriousViolations).toEqual([]);
}
