:root {
  --header: #F9F9F9;
  --field: #FBFBFB;
  --divider: #F0F0F0;
  --text: #323232;
  --secondary: #666666;
  --outline: #8A8A8A;
  --accent: #CC2A12;
  --approved: #007A4F;
  --changes: #8A5A00;
  --error: #C62828;
  --touch: 48px;
  --gutter: max(16px, 50% - 320px);
}

* { box-sizing: border-box; margin: 0; }

body { background: white; color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
header, section { padding: 16px var(--gutter); border-bottom: 1px solid var(--divider); }
header { padding-block: 12px; background: var(--header); }
h1 { font-size: 1.25rem; }
h2 { font-size: 1.125rem; }
h2 .time { margin-inline-end: 8px; font-weight: 400; }
h3 { font-size: 1rem; font-weight: 600; }
strong, label { font-size: 0.875rem; font-weight: 600; }

.caption, .badge { color: var(--secondary); font-size: 0.75rem; }
.badge { padding: 1px 6px; border-radius: 3px; background: var(--divider); }
.time { color: var(--secondary); }
.time, .stamp > span { font-family: ui-monospace, Menlo, monospace; font-size: 0.8125rem; }
.words { white-space: pre-wrap; }
.file-name, .status { color: var(--secondary); font-size: 0.875rem; }
.error { color: var(--error); font-size: 0.875rem; }
.error::before { content: '⚠\FE0E  ' / ''; }

.stack { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr); }
.line { display: flex; flex-wrap: wrap; align-items: center; column-gap: 8px; }
.end { margin-inline-start: auto; }
[data-part]:focus { outline: none; }

.version { padding-block: 8px; }
.earlier, .earlier > .version, .conversation { border-top: 1px solid var(--divider); }
.version > .line:first-child { min-height: var(--touch); }
.version audio { display: block; width: 100%; height: var(--touch); margin-block: 8px 4px; }
.wait { min-height: 1.4em; }
.version details { flex: 1 0 auto; }
.version details[open] { flex-basis: 100%; padding-bottom: 8px; }
.verdict { padding-block: 8px; color: var(--secondary); font-size: 0.875rem; }
.verdict.approved { color: var(--approved); font-weight: 600; }
.verdict.changes_requested { color: var(--changes); font-weight: 600; }

.earlier > summary { width: 100%; }
.earlier > summary::after { content: ''; margin-inline: auto 4px; padding: 0.25em; border: solid; border-width: 0 2px 2px 0; transform: rotate(45deg); }
.earlier[open] > summary::after { transform: rotate(225deg); }

.conversation { padding-top: 16px; }
.stamp { margin-block: -10px; z-index: 0; }
.stamp > span { padding: 2px 10px; border: 1px solid; border-radius: 1em; }
.notice { scroll-margin: 16px; }
.version .notice { margin-top: 8px; }
.reply { margin-inline-start: 28px; }

.field { display: grid; gap: 4px; grid-template-columns: minmax(0, 1fr); }
.stamp-fields { display: flex; flex-wrap: wrap; align-items: start; gap: 4px 12px; }
.stamp-fields > .field { flex: 1 1 4.5rem; }
.stamp-fields > .field + .field { flex-basis: 7rem; }
.stamp-fields > .action { margin-top: calc(1.225rem + 4px); }
.stamp-fields > .error { flex-basis: 100%; }

input, select, textarea, button { min-height: var(--touch); border-radius: 3px; color: inherit; font: inherit; }
input, select, textarea { width: 100%; padding: 12px; border: 1px solid var(--outline); background: var(--field); }
textarea { resize: vertical; }
::placeholder { color: var(--secondary); }
[aria-invalid] { border-color: var(--error); }

button, summary { border: 0; background: none; cursor: pointer; }
.primary { padding: 4px 16px; background: var(--accent); color: white; font-weight: 500; }
.primary:disabled { background: var(--secondary); }
.primary:active, .action:active { opacity: 0.6; }

.action {
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: var(--touch);
  padding: 0;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}

summary::-webkit-details-marker { display: none; }

@media (scripting: none) {
  [data-use-now] { display: none; }
}
