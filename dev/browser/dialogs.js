import { COLORS, FONTS } from '../../constants/theme';

const DIALOG_CSS = `width: 270px; padding: 20px 20px 8px; border: 0; border-radius: 20px;
  background: ${COLORS.raised}; color: ${COLORS.text}; font: 14px/20px ${FONTS.regular};
  box-shadow: 0 0 0 100vmax ${COLORS.backdrop}; box-sizing: border-box; overflow-wrap: anywhere`;
const BUTTON_CSS = `min-height: 44px; padding: 0 8px; border: 0; outline: 0; background: none;
  font: 15px ${FONTS.semiBold}; cursor: pointer`;

function createElement(tagName, css, ...children) {
  const element = document.createElement(tagName);
  element.style.cssText = css;
  element.append(...children);
  return element;
}

/** Shows an HTML dialog and resolves to the `value` of the pressed button, or to '' on Escape. */
export function showDialog({ title, message = '', buttons }) {
  const buttonElements = buttons.map(({ label, value = '', color = COLORS.text }) =>
    Object.assign(createElement('button', `${BUTTON_CSS}; color: ${color}`, label), { value })
  );
  const form = createElement('form', 'text-align: right', ...buttonElements);
  form.method = 'dialog';
  const dialog = createElement(
    'dialog',
    DIALOG_CSS,
    createElement('h2', `margin: 0; font: 17px/22px ${FONTS.semiBold}`, title),
    createElement('p', 'margin: 8px 0', message),
    form
  );
  Object.assign(dialog, { role: 'alertdialog', ariaLabel: title });
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const browserDialogs = {
  async requestConfirmation({ title, message, confirmLabel, cancelLabel }) {
    const buttons = [
      { label: cancelLabel },
      { label: confirmLabel, value: 'confirmed', color: COLORS.accent }
    ];
    return (await showDialog({ title, message, buttons })) === 'confirmed';
  }
};
