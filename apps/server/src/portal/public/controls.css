button,
input {
  font: inherit;
}

.button {
  display: inline-flex;
  flex: none;
  justify-content: center;
  align-items: center;
  min-height: var(--touch-target);
  padding: 0.5rem 1.25rem;
  border: 1px solid transparent;
  border-radius: 0.75rem;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.large {
  min-height: 3.25rem;
  padding-inline: 1.75rem;
  border-radius: 1rem;
  font-size: 1rem;
}

.button.secondary {
  border-color: var(--border);
}

.button.destructive {
  background: var(--danger);
  color: var(--on-primary);
}

.button:hover {
  border-color: currentcolor;
}

.button:active,
.link:active {
  opacity: 0.75;
}

.link {
  display: inline-flex;
  flex: none;
  align-items: center;
  min-height: var(--touch-target);
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.link:hover,
.link[href^="tel:"] {
  text-decoration: underline;
  text-underline-offset: 0.2em;
}

.link.destructive {
  color: var(--danger);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  margin-top: 1.5rem;
}

.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem;
  padding: 1.5rem;
}

.form .notice {
  margin: 0;
}

.form [tabindex="-1"] {
  outline: none;
}

.form .button {
  justify-self: start;
}

.field label {
  font-weight: 600;
}

.field input {
  width: 100%;
  max-width: 24rem;
  min-height: 3rem;
  margin-top: 0.5rem;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--secondary-text);
  border-radius: 0.75rem;
  background: var(--surface);
  color: inherit;
}

.field input[aria-invalid="true"] {
  border: 2px solid var(--danger);
}

.field-error {
  margin-top: 0.25rem;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

@media (max-width: 36rem) {
  .form {
    padding: 1rem;
  }

  .form .button,
  .actions .button {
    width: 100%;
  }
}
