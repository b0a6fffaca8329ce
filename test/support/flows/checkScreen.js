import { createRequire } from 'node:module';
import path from 'node:path';
import { expect } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from '../../../dev/paths.js';

export const LARGE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 360, height: 640 };

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** Runs in the page. Resolves once the DOM is idle, or at `timeoutMs`. */
const waitForIdleDom = ({ idleMs, timeoutMs }) =>
  new Promise(resolve => {
    const deadline = performance.now() + timeoutMs;
    let lastChangeAt = performance.now();
    const recordChange = () => {
      lastChangeAt = performance.now();
    };
    const observer = new MutationObserver(recordChange);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    const isFinite = animation =>
      animation.effect.getComputedTiming().endTime < Infinity;
    const checkFrame = time => {
      if (
        document
          .getAnimations()
          .some(
            animation =>
              animation.playState === 'running' && isFinite(animation),
          )
      ) {
        recordChange();
      }
      if (time - lastChangeAt > idleMs || time > deadline) {
        observer.disconnect();
        resolve();
      } else {
        requestAnimationFrame(checkFrame);
      }
    };
    requestAnimationFrame(checkFrame);
  });

/** Runs in the page. Lists text and controls that cross a side of the screen. */
const findHorizontalOverflow = () => {
  const isContent = element =>
    element.matches('input, textarea, [role=button]') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
  const isInScrollerOrEllipsis = ({ parentElement }) => {
    if (!parentElement) {
      return false;
    }
    const { overflowX, textOverflow } = getComputedStyle(parentElement);
    return (
      ['auto', 'scroll'].includes(overflowX) ||
      textOverflow === 'ellipsis' ||
      isInScrollerOrEllipsis(parentElement)
    );
  };
  const isOutsideViewport = element => {
    const { left, right, width } = element.getBoundingClientRect();
    const isPartlyVisible = width > 0 && right > 0;
    return isPartlyVisible && (left < -1 || right > window.innerWidth + 1);
  };
  return [...document.body.querySelectorAll(':not([aria-hidden=true] *)')]
    .filter(
      element =>
        isContent(element) &&
        isOutsideViewport(element) &&
        !isInScrollerOrEllipsis(element),
    )
    .map(element => element.ariaLabel ?? element.textContent);
};

/** Runs in the page. */
const findAccessibilityViolations = async () => {
  const { violations } = await window.axe.run(document.body, {
    elementRef: true,
    resultTypes: ['violations'],
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    // Keyboard focus of a scroll view has no equivalent on a phone.
    rules: { 'scrollable-region-focusable': { enabled: false } },
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ element, failureSummary }) => {
        const label = element.ariaLabel ?? element.textContent.slice(0, 80);
        return `${id}: ${element.role ?? element.localName} "${label}". ${failureSummary}`;
      }),
    );
};

const resizeViewport = async (page, viewport) => {
  await page.setViewportSize(viewport);
  await page.evaluate(waitForIdleDom, { idleMs: 120, timeoutMs: 2000 });
};

/**
 * Asserts that the current screen passes axe-core and fits both viewports.
 * With SCREENSHOTS=1 it also saves `<name>-<width>x<height>.png` for each.
 * The assertions are soft, so one run reports every screen of a flow.
 */
export const checkScreen = async (page, name) => {
  const initialViewport = page.viewportSize();
  for (const viewport of [SMALL_VIEWPORT, LARGE_VIEWPORT]) {
    const label = `${name}-${viewport.width}x${viewport.height}`;
    await resizeViewport(page, viewport);
    if (process.env.SCREENSHOTS === '1') {
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${label}.png`),
      });
    }
    const overflow = await page.evaluate(findHorizontalOverflow);
    expect.soft(overflow, `horizontal overflow in ${label}`).toEqual([]);
  }

  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: AXE_PATH });
  }
  const violations = await page.evaluate(findAccessibilityViolations);
  expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);
  await page.setViewportSize(initialViewport);
};
