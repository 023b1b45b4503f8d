import path from 'node:path';
import {expect} from '@playwright/test';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {listAccessibilityViolations} from './accessibility.js';

const SCREENSHOT_WIDTHS = [320, 430, 390];

// A row's accessible name is its title followed by its details.
function matchPrefix(name) {
  return name instanceof RegExp
    ? name
    : new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}($|[ ,:])`);
}

/** Drives the app in one browser page, as its user would. */
export class Phone {
  /** Taps so far, for the tap budgets. */
  tapCount = 0;

  constructor(page) {
    this.page = page;
  }

  /** The topmost sheet if one is open, else the screen. */
  get activeLayer() {
    return this.page.locator('#root, [aria-modal]').last();
  }

  /** Visible elements whose whole text is `text`, or matches it. */
  getAllByText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  /** The first control of `role` whose name is, or starts with, `name`. */
  getControl(name, role = 'button') {
    return this.activeLayer.getByRole(role, {name: matchPrefix(name)}).first();
  }

  getInput(label) {
    return this.activeLayer.getByRole('textbox', {name: label, exact: true});
  }

  async expectText(...texts) {
    for (const text of texts) {
      await expect(this.getAllByText(text).first()).toBeVisible();
    }
  }

  expectNoText(text) {
    return expect(this.getAllByText(text)).toHaveCount(0);
  }

  /** Asserts that `message` is the error inside the frame of the field `label`. */
  expectFieldError(label, message) {
    return expect(
      this.getAllByText(label).locator('../..').getByRole('alert'),
    ).toHaveText(message);
  }

  expectHome() {
    return this.expectText(/^Good (morning|afternoon|evening)/);
  }

  async tapControl(name, role) {
    this.tapCount += 1;
    await this.getControl(name, role).click();
    // A preloaded screen is painted before it takes input and refetches.
    await this.page
      .getByTestId('preloaded-screen')
      .filter({visible: true})
      .waitFor({state: 'detached'});
  }

  /** Taps each named button in turn. */
  async tapButtons(...names) {
    for (const name of names) {
      await this.tapControl(name);
    }
  }

  async fillInputs(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getInput(label).fill(value);
    }
  }

  async pickOption(label, optionName, searchText) {
    await this.tapControl(`${label}:`);
    if (searchText) {
      await this.fillInputs({Search: searchText});
    }
    await this.tapControl(optionName, 'radio');
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label, value) {
    await this.tapControl(`${label}:`);
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.tapControl('Done');
  }

  async pickPhotos(buttonName, photoCount = 1) {
    const buffer = await createJpeg({width: 600, height: 800});
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControl(buttonName);
    await (
      await fileChooser
    ).setFiles(
      Array.from({length: photoCount}, (_, index) => ({
        name: `photo${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer,
      })),
    );
  }

  async swipeRow(name, direction) {
    const row = this.getControl(name);
    await row.hover();
    const {x, y, width, height} = await row.boundingBox();
    const [startX, endX] =
      direction === 'right'
        ? [x + 30, x + width - 30]
        : [x + width - 30, x + 30];
    await this.page.mouse.move(startX, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(endX, y + height / 2, {steps: 15});
    await this.page.mouse.up();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Restarts the app. It is installed on a phone, so its files load while offline. */
  async restartApp() {
    const isAppFile = url => !url.pathname.startsWith('/api/');
    await this.page.route(isAppFile, async route => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('content-type'),
        body: Buffer.from(await response.arrayBuffer()),
      });
    });
    await this.page.reload();
  }

  async signIn({email, password}) {
    await this.fillInputs({'Work e-mail': email, Password: password});
    await this.tapControl('Sign in');
    await this.waitForHomeData();
    this.tapCount = 0;
  }

  /** Starts the app at `appUrl` with `tokens` in its storage, as after a sign-in. */
  async launchWithTokens(appUrl, tokens) {
    const initScript = await this.page.addInitScript(
      text => localStorage.setItem('tokens', text),
      JSON.stringify(tokens),
    );
    await this.page.goto(appUrl);
    await initScript.dispose();
    await this.waitForHomeData();
  }

  async waitForHomeData() {
    await this.expectHome();
    await this.expectText(/^\d+ pending$/);
  }

  /**
   * Fails on a serious or critical axe violation. With `SCREENSHOT_DIRECTORY` set,
   * it also saves the screen as `<name>-<width>.png` at each phone width.
   */
  async auditScreen(name) {
    expect
      .soft(
        await listAccessibilityViolations(this.page),
        `axe violations on ${name}`,
      )
      .toEqual([]);
    if (process.env.SCREENSHOT_DIRECTORY) {
      for (const width of SCREENSHOT_WIDTHS) {
        await this.page.setViewportSize({...this.page.viewportSize(), width});
        await this.page.evaluate(
          () => new Promise(resolve => requestIdleCallback(resolve)),
        );
        await this.page.screenshot({
          path: path.join(
            process.env.SCREENSHOT_DIRECTORY,
            `${name}-${width}.png`,
          ),
          animations: 'disabled',
        });
      }
    }
  }
}
