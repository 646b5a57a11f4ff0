button,
input,
textarea,
fieldset {
  min-width: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
label:has(input),
summary {
  cursor: pointer;
}

.button,
.round-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  border: 1px solid var(--primary);
  border-radius: var(--radius-pill);
  transition: background 160ms;
}
.button {
  padding-inline: 20px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.9375rem;
  font-weight: 700;
  white-space: nowrap;
}
.button:hover {
  background: color-mix(in srgb, var(--primary) 86%, var(--background));
}
.button:active,
.round-button:active {
  opacity: 0.8;
}
.signed-out .button {
  min-height: 52px;
}
.button-outline,
.button-text,
.round-button {
  background: none;
  color: var(--primary);
}
.button-outline:hover,
.button-text:hover,
.round-button:hover {
  background: var(--primary-container);
}
.button-text {
  border-color: transparent;
}
.button-danger {
  border-color: var(--danger);
  background: none;
  color: var(--danger);
}
.button-danger:hover {
  background: var(--danger-container);
}
.round-button {
  width: 44px;
}

.button[aria-busy] .icon {
  display: none;
}
.button[aria-busy]::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}
@media (prefers-reduced-motion: no-preference) {
  .button[aria-busy]::before {
    animation: spin 800ms linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.form-section {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 40px;
  padding-block: 28px;
  border-top: 1px solid var(--divider);
}
.form-section > header {
  display: grid;
  flex: 1 1 220px;
  align-content: start;
  gap: 4px;
}
.form-section > div {
  flex: 100 1 480px;
}
.form-footer {
  position: sticky;
  z-index: 1;
  bottom: var(--tab-bar-height, 0);
  display: flex;
  justify-content: end;
  gap: 12px;
  padding-block: 12px;
  border-top: 1px solid var(--divider);
  background: var(--background);
}
@media (height < 600px) {
  .form-footer {
    position: static;
  }
}

.field-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px;
}
.field-wide {
  grid-column: 1 / -1;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field > label,
.field > legend {
  font-size: 0.875rem;
  font-weight: 700;
}
.field > legend {
  margin-bottom: 8px;
}
.field > small {
  font-size: 0.8125rem;
  font-weight: 500;
}
.field > input,
.field > textarea,
.search {
  width: 100%;
  min-height: 48px;
  padding-inline: 18px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--background);
  font-weight: 600;
}
.field > textarea {
  padding-block: 12px;
  resize: vertical;
}
.field > :focus-visible,
.search:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}
.field > [aria-invalid] {
  outline: 2px solid var(--danger);
  outline-offset: -2px;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.43;
}

.search {
  display: flex;
  flex: 1 1 260px;
  width: auto;
  padding-left: 4px;
}
.search button {
  display: grid;
  place-items: center;
  width: 44px;
  border-radius: 50%;
  color: var(--text-secondary);
}
.search input {
  flex: 1;
  outline: 0;
}
::placeholder {
  color: var(--text-secondary);
  font-weight: 500;
}

.segments {
  display: flex;
  width: fit-content;
  padding: 4px;
  border-radius: var(--radius-pill);
  background: var(--surface);
}
.segments > *,
.chip {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 18px;
  border-radius: var(--radius-pill);
  font-size: 0.875rem;
  font-weight: 600;
}
.segments > * {
  flex: auto;
  color: var(--text-secondary);
  white-space: nowrap;
}
.segments > :hover,
.chip:hover {
  background: var(--surface-pressed);
}
.segments > [aria-current],
.segments > :has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
}

/* The native control covers its drawn form, so that clicks, drops and keys reach it. */
.segments input,
.chip input,
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
:is(.segments label, .chip, .drop-zone):has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  border: 1px solid var(--outline);
}
.chip:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
  color: var(--primary);
}
.chip:not(:has(:checked)) .icon,
form:has([name='role'][value='administrator']:checked) .community-choices {
  display: none;
}

.switch-row {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 48px;
}
[role='switch'] {
  flex: none;
  width: 48px;
  height: 28px;
  padding: 4px;
  border: 2px solid var(--outline);
  border-radius: var(--radius-pill);
  appearance: none;
  cursor: pointer;
}
[role='switch']::before {
  content: '';
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--outline);
  transition: translate 160ms;
}
[role='switch']:checked {
  border-color: var(--primary);
  background: var(--primary);
}
[role='switch']:checked::before {
  background: var(--on-primary);
  translate: 20px;
  scale: 1.3;
}

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 24px 20px 36px;
  border: 1.5px dashed var(--outline);
  border-radius: 28px;
  text-align: center;
}
.drop-zone:hover {
  background: var(--surface);
}
.drop-zone:has(:valid) {
  border: 1.5px solid var(--primary);
}
.drop-zone strong {
  font-size: 1.125rem;
}

@media (width < 600px) {
  .field-grid {
    grid-template-columns: minmax(0, 1fr);
  }
  .segments {
    width: 100%;
  }
  .segments > * {
    padding-inline: 8px;
  }
  :is(.form-footer, .summary) .button {
    flex: 1 0 auto;
  }
}
