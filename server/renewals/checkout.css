:root {
  color-scheme: light dark;
  --ground: #f3f4f6;
  --card: #ffffff;
  --line: #e1e3e8;
  --field: #6b6d78;
  --text: #111114;
  --quiet: #474954;
  --accent: #084048;
  --on-accent: #ffffff;
  --tint: #dffbf3;
  --notice: #fff3dc;
  --notice-line: #f3d9a4;
  --on-notice: #633e00;
  --wrong: #961313;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0b0b0d;
    --card: #1b1b1f;
    --line: #2e2e34;
    --field: #8d8f9a;
    --text: #f5f5f7;
    --quiet: #b8bac4;
    --accent: #22e0b0;
    --on-accent: #0b0b0d;
    --tint: #0f2a25;
    --notice: #33250b;
    --notice-line: #54401a;
    --on-notice: #ffd27f;
    --wrong: #ffaba3;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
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

svg {
  box-sizing: content-box;
  width: 1.75rem;
  height: 1.75rem;
  padding: 0.875rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--accent);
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
  background: var(--accent);
  color: var(--on-accent);
}

svg.warn {
  background: var(--notice);
  color: var(--on-notice);
}

.quiet {
  color: var(--quiet);
}

.note {
  font-size: 0.9375rem;
  text-align: center;
  text-wrap: balance;
}

.card {
  padding: 1.25rem;
  border: 1px solid var(--line);
  border-radius: 1.25rem;
  background: var(--card);
  box-shadow: 0 2px 10px #0000000f;
}

.total {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1rem;
  align-items: baseline;
  justify-content: space-between;
  margin-top: 1rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--line);
}

.total strong {
  color: var(--accent);
  font-size: 2rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.notice {
  padding: 0.875rem 1rem;
  border: 1px solid var(--notice-line);
  border-radius: 0.875rem;
  background: var(--notice);
  color: var(--on-notice);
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
  color: var(--wrong);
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
  border: 1px solid var(--field);
  background: var(--card);
  color: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--wrong);
}

a {
  display: inline-block;
  padding: 0.75rem;
  color: var(--accent);
  font-weight: 700;
}

.action {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.action:active {
  opacity: 0.85;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
