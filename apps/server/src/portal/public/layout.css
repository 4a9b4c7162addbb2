* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--canvas-bottom)
    linear-gradient(var(--canvas-top), var(--canvas-bottom));
  color: var(--text);
  font: 400 1rem/1.5 var(--body-font);
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

h1,
h2 {
  text-wrap: balance;
}

h1 {
  font: 600 2rem/1.1875 var(--title-font);
}

@media (max-width: 22rem) {
  h1 {
    font-size: 1.5rem;
  }
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 1.75rem;
  padding: 0.75rem 2rem;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.skip-link {
  position: absolute;
  top: 0.75rem;
  z-index: 1;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: var(--touch-target);
  color: inherit;
  font: 600 1.5rem/1.25 var(--title-font);
  text-decoration: none;
}

.sections {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.75rem;
}

.sections a {
  display: flex;
  align-items: center;
  min-height: var(--touch-target);
  color: var(--secondary-text);
  font-weight: 500;
  text-decoration: none;
}

.sections a:hover,
.sections a:active {
  color: var(--text);
}

.sections a[aria-current="page"] {
  box-shadow: inset 0 -2px var(--primary);
  color: var(--primary);
  font-weight: 600;
}

.account {
  display: flex;
  flex: 1 1 0;
  justify-content: flex-end;
  align-items: center;
  gap: 1.75rem;
  min-width: 5rem;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.account span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

main,
footer {
  width: calc(100% - 2rem);
  max-width: var(--column-width);
  margin-inline: auto;
}

main {
  flex: 1;
  padding-block: 2.75rem;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  column-gap: 1.5rem;
  padding-block: 0.75rem;
  border-top: 1px solid var(--border);
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.introduction {
  margin-block: 0.5rem 1.5rem;
  color: var(--secondary-text);
  font-size: 1.0625rem;
  line-height: 1.53;
}

.section-title {
  margin: 1.75rem 0.25rem 0.5rem;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.centered {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  max-width: 26rem;
  margin-inline: auto;
  text-align: center;
}

.centered > :first-child {
  margin: 0.5rem auto 0.75rem;
}

.centered .introduction {
  margin-block: 0 1rem;
}

@media (max-width: 52rem) {
  header {
    column-gap: 1rem;
    padding: 0.5rem 1rem;
  }

  .sections {
    order: 1;
    flex-basis: 100%;
    padding-right: max(0rem, 100% - 24rem);
    justify-content: space-between;
    column-gap: 0.5rem;
    margin-bottom: -0.5rem;
    font-size: 0.875rem;
  }

  .account {
    gap: 1rem;
  }

  main {
    padding-block: 1.5rem 2rem;
  }
}

@media (max-width: 22rem) {
  .sections {
    justify-content: flex-start;
    column-gap: 1.125rem;
  }
}
