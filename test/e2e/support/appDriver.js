import { formatStoredRecords } from '../../support/storedRecords';

/** The user's actions on the browser preview. Controls are found by role and exact label. */
export function createAppDriver(page) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });

  return {
    getControl,

    /** `storedValues` seeds the storage, as in formatStoredRecords. */
    async launch(storedValues = {}, path = '/') {
      await page.addInitScript((texts) => {
        if (localStorage.length === 0) Object.assign(localStorage, texts);
      }, formatStoredRecords(storedValues));
      await page.goto(path);
      await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
    },

    async relaunch() {
      await page.goto('/');
      await getControl('tab', 'Settings').waitFor();
    },

    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    openTab: (name) => page.getByRole('tablist').getByRole('tab', { name }).last().click(),
    pressButton: (name) => getControl('button', name).click(),
    selectOption: (name) => getControl('radio', name).click(),
    toggleSwitch: (name) => getControl('switch', name).click(),
    enterText: (label, text) => getControl('textbox', label).fill(text),
    answerDialog: (name) => page.getByRole('alertdialog').getByRole('button', { name }).click(),
    shakeDevice: () => page.evaluate(() => window.dotglow.accelerometer.emitShake())
  };
}
