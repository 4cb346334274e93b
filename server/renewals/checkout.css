/* The variables are the palettes of constants/tokens.js: see checkout-style.js. */
:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

main {
  max-width: 28rem;
  margin: auto;
  padding: 2rem 1.25rem;
}

main.outcome {
  min-height: 90vh;
  justify-content: center;
}

header {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  margin-bottom: 0.5rem;
  text-align: center;
  text-wrap: balance;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.03em;
}

h2 {
  font-size: 1.25rem;
  letter-spacing: -0.02em;
}

img {
  max-width: 16rem;
  height: 5rem;
  padding: 0.5rem;
  border-radius: 1rem;
  background: var(--logoBackground);
  object-fit: contain;
}

svg {
  box-sizing: content-box;
  width: 1.75rem;
  height: 1.75rem;
  padding: 0.875rem;
  border-radius: 1rem;
  background: var(--tones-brand-background);
  color: var(--brand);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

svg.good,
svg.warn {
  width: 3rem;
  height: 3rem;
  padding: 1.375rem;
  margin-bottom: 0.75rem;
  border-radius: 50%;
  background: var(--fill);
  color: var(--onFill);
}

svg.warn {
  background: var(--tones-caution-background);
  color: var(--tones-caution-text);
}

.quiet {
  color: var(--softText);
}

.note {
  font-size: 0.9375rem;
  text-align: center;
  text-wrap: balance;
}

.card {
  padding: 1.25rem;
  border: 1px solid var(--border);
  border-radius: 1.25rem;
  background: var(--panel);
  box-shadow: var(--shadow);
}

.instructions {
  display: grid;
  gap: 0.75rem;
}

.instructions p {
  white-space: pre-wrap;
}

.total {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1rem;
  align-items: baseline;
  justify-content: space-between;
  margin-top: 1rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--border);
}

.total strong {
  color: var(--brand);
  font-size: 2rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.notice {
  padding: 0.875rem 1rem;
  border: 1px solid var(--tones-caution-border);
  border-radius: 0.875rem;
  background: var(--tones-caution-background);
  color: var(--tones-caution-text);
  font-size: 0.9375rem;
}

.notice strong,
.wrong strong,
label {
  display: block;
  font-weight: 700;
}

.wrong {
  margin-top: 0.5rem;
  color: var(--tones-danger-text);
}

input,
.action {
  width: 100%;
  min-height: 3.5rem;
  padding: 0.875rem 1rem;
  border-radius: 0.875rem;
  font: inherit;
  font-size: 1.1875rem;
}

input {
  margin-top: 0.375rem;
  border: 1px solid var(--fieldBorder);
  background: var(--panel);
  color: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--tones-danger-text);
}

a {
  display: inline-block;
  padding: 0.75rem;
  color: var(--brand);
  font-weight: 700;
}

.action {
  border: 0;
  background: var(--fill);
  color: var(--onFill);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.action:active {
  opacity: 0.85;
}

:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}
