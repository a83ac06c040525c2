/* eslint-env browser */
// The button stays hidden where the browser has no clipboard. A tap on the code then selects it.
const button = document.querySelector('[data-copy-text]');
if (button && navigator.clipboard) {
  button.hidden = false;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copyText);
    button.textContent = button.dataset.copiedLabel;
  });
}
