// Conveniences only: every page also works without this script.

/** Shows progress on the pressed button, and ignores a second submission. */
function preventDoubleSubmission(form) {
  form.addEventListener('submit', (event) => {
    if (form.querySelector('[aria-busy]')) event.preventDefault();
    else event.submitter?.setAttribute('aria-busy', 'true');
  });
}

function clearBusyButtons() {
  document.querySelectorAll('[aria-busy]').forEach((button) => button.removeAttribute('aria-busy'));
}

function confirmLeavingUnsavedForm(form) {
  let hasUnsavedText = document.querySelector('[role=alert]') !== null;
  form.addEventListener('input', () => (hasUnsavedText = true));
  form.addEventListener('submit', () => (hasUnsavedText = false));
  window.addEventListener('beforeunload', (event) => {
    if (!hasUnsavedText) return;
    event.preventDefault();
    clearBusyButtons();
  });
}

/** Refuses an oversized file before it is sent, and shows the chosen file's name. */
function validateChosenFile(input) {
  const label = document.querySelector('[data-file-name]');
  const prompt = label.textContent;
  const update = () => {
    const [file] = input.files;
    const isTooLarge = file?.size > Number(input.dataset.maxBytes);
    label.textContent = file?.name ?? prompt;
    input.setCustomValidity(isTooLarge ? 'This file is larger than 50 MB.' : '');
    if (isTooLarge) input.reportValidity();
  };
  input.addEventListener('change', update);
  window.addEventListener('pageshow', update);
}

function copyFieldOnClick(button) {
  const field = document.getElementById(button.dataset.copy);
  const label = button.querySelector('span');
  button.addEventListener('click', async () => {
    field.select();
    try {
      await navigator.clipboard.writeText(field.value);
      label.textContent = 'Copied';
    } catch {
      label.textContent = 'Copy the selected text';
    }
  });
}

document.querySelectorAll('form[method=post]').forEach(preventDoubleSubmission);
document.querySelectorAll('[data-confirm-leaving]').forEach(confirmLeavingUnsavedForm);
document.querySelectorAll('[data-max-bytes]').forEach(validateChosenFile);
document.querySelectorAll('[data-copy]').forEach(copyFieldOnClick);
document.querySelector('[aria-invalid]')?.focus();
window.addEventListener('pageshow', clearBusyButtons);
