.card {
  border-radius: 1rem;
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.icon {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 0.75rem;
  background: var(--muted-surface);
  color: var(--primary);
}

.detail {
  color: var(--secondary-text);
  font-size: 0.875rem;
  line-height: 1.25rem;
}

/* A line breaks between phrases rather than within a date. */
.phrase {
  display: inline-block;
}

.footnote {
  margin: 0.75rem 0.25rem;
}

.rows {
  padding: 0;
  list-style: none;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 1rem;
}

.row + .row::before {
  position: absolute;
  inset: 0 0 auto 4.5rem;
  border-top: 1px solid var(--border);
  content: "";
}

.row-text {
  flex: 1;
  min-width: 0;
}

.row-title {
  font-size: 1rem;
  font-weight: 600;
}

.list-action {
  margin: 0.25rem 1rem -1rem;
  font-size: 0.9375rem;
  text-align: right;
}

.tag {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.1875rem 0.5rem;
  border-radius: 0.5rem;
  font-size: 0.8125rem;
  font-weight: 500;
  line-height: 1.125rem;
}

.tag .icon {
  width: 1rem;
  height: 1rem;
  stroke-width: 2;
}

.notice {
  display: flex;
  gap: 0.75rem;
  margin-bottom: 1.5rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  font-size: 0.9375rem;
  font-weight: 500;
  line-height: 1.5rem;
}

.notice:has(+ .centered) {
  max-width: 26rem;
  margin-inline: auto;
}

.illustration {
  display: grid;
  place-items: center;
  width: 6rem;
  height: 6rem;
  border-radius: 50%;
}

.illustration .icon {
  width: 2.75rem;
  height: 2.75rem;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 0.25rem;
  padding: 1.75rem 1rem;
  text-align: center;
}

.empty h2 {
  margin-top: 0.75rem;
  font: 600 1.5rem/1.25 var(--title-font);
}

.support {
  display: flex;
  gap: 0.75rem;
  margin-top: 1.5rem;
  padding: 1rem 1rem 0.5rem;
  text-align: left;
}

@media (max-width: 36rem) {
  .row {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: start;
  }

  .row > .button,
  .row > .tag {
    grid-column: 2;
    justify-self: start;
  }

  .phrase {
    display: block;
  }

  .phrase + .phrase::first-letter {
    text-transform: uppercase;
  }

  .separator {
    display: none;
  }
}
