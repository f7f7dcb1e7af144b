import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

/** Adds the `app` fixture, and fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await provideFixture(createAppDriver(page));
    expect(errors).toEqual([]);
  }
});

export { expect };
