/** The app's look, for the one page that the server draws. */
export const CARD_STYLE = `
:root { color-scheme: light dark; --page: #FBFAF6; --card: #FFFFFF; --primary: #006C4C;
  --tint: #D7F6E4; --on-primary: #FFFFFF; --text: #1B1C1A; --muted: #626862; --line: #DDE3DC;
  --error: #BA1A1A; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0F1512; --card: #161D19; --primary: #73DDA9; --tint: #064E38;
    --on-primary: #003824; --text: #E2E8E2; --muted: #9AA49C; --line: #38433C; --error: #FFB4AB; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere; }
main { display: grid; gap: 12px; max-width: 480px; margin: auto; padding: 24px 16px; }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { font-size: 1rem; }
.lender { color: var(--primary); font-weight: 600; }
.muted { color: var(--muted); font-size: .8125rem; }
.card { display: grid; gap: 16px; padding: 16px; border: 1px solid var(--line);
  border-radius: 16px; background: var(--card); }
.alert { gap: 4px; border-color: var(--error); }
.alert strong, .error { color: var(--error); }
.demo { padding: 12px 16px; border-radius: 16px; background: var(--tint); }
.pair { display: grid; gap: 16px 12px; grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr)); }
.pair > div { display: grid; grid-row: span 3; grid-template-rows: subgrid; gap: 0; }
label { display: block; align-self: end; margin-bottom: 6px; font-size: .875rem; font-weight: 600; }
input, button { width: 100%; min-height: 48px; border-radius: 12px; font: inherit; }
input { padding: 0 12px; border: 1px solid var(--muted); background: var(--card); color: inherit; }
input, dt { font-variant-numeric: tabular-nums; }
input[aria-invalid] { border: 2px solid var(--error); }
input + p { margin-top: 4px; font-size: .8125rem; }
button { padding: 8px 16px; border: 0; background: var(--primary); color: var(--on-primary);
  font-weight: 600; cursor: pointer; }
button.plain { background: none; color: var(--primary); }
button:active { opacity: .7; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
dl { display: grid; gap: 2px; }
dt { font-weight: 600; user-select: all; }
dd + dt { margin-top: 8px; }
`;
