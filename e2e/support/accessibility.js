import {createRequire} from 'node:module';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns a message for each axe rule that `page` violates with a serious or critical impact. */
export async function listAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({path: AXE_PATH});
  }
  // Text has a low contrast while it fades, so sheets are awaited and toasts skipped.
  const violations = await page.evaluate(async () => {
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({effect}) => effect.getTiming().iterations === 1)
        .map(({finished}) => finished),
    );
    const results = await window.axe.run(
      {exclude: '[data-testid=toast]'},
      {resultTypes: ['violations'], iframes: false},
    );
    return results.violations;
  });
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}
