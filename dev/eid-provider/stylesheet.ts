// The palette differs from Kuvert's, because the provider is another party.
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --canvas: #f2f6f6; --surface: #fff; --border: #d8e3e3;
  --text: #112224; --secondary: #46595c;
  --accent: #0b6470; --accent-tint: #dcf1f3;
  --danger: #b3261e; --danger-tint: #fce9e7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0b1719; --surface: #152629; --border: #274045;
    --text: #eef5f5; --secondary: #a5bcbf;
    --accent: #84d9e3; --accent-tint: #123a41;
    --danger: #ff9c94; --danger-tint: #47211f;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--canvas); color: var(--text);
  font: 16px/1.5 system-ui, sans-serif;
}
svg {
  flex: none; width: 20px; fill: none; stroke: currentColor;
  stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round;
}
header {
  display: flex; align-items: center; gap: 8px; padding: 14px 16px;
  background: var(--surface); border-bottom: 1px solid var(--border);
}
header svg { width: 28px; color: var(--accent); }
header span { margin-left: auto; color: var(--secondary); font-size: 13px; }
main { max-width: 480px; margin: 0 auto; padding: 24px 16px; }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; }
p { margin: 0 0 12px; color: var(--secondary); }
.method {
  display: inline-block; padding: 4px 10px; border-radius: 8px;
  background: var(--accent-tint); color: var(--accent); font-size: 14px;
}
.error {
  padding: 12px 16px; border-radius: 12px;
  background: var(--danger-tint); color: var(--danger);
}
ul {
  margin: 4px 0 12px; padding: 0; overflow: hidden; list-style: none;
  background: var(--surface); border: 1px solid var(--border);
  border-radius: 16px;
}
li + li { border-top: 1px solid var(--border); }
button {
  width: 100%; border: 0; background: none; color: inherit; font: inherit;
  cursor: pointer;
}
button:hover, button:active { background: var(--accent-tint); }
button:focus-visible { outline: 2px solid var(--accent); outline-offset: -3px; }
.account {
  display: flex; align-items: center; gap: 12px; padding: 12px 16px;
  text-align: left;
}
.account svg { margin-left: auto; color: var(--secondary); }
.account code { margin-left: 4px; color: var(--accent); font-size: 13px; }
.account small {
  display: block; color: var(--secondary); font-size: 14px; line-height: 20px;
}
.avatar {
  display: grid; flex: none; place-items: center; width: 44px; height: 44px;
  border-radius: 50%; background: var(--accent-tint); color: var(--accent);
  font-size: 15px; font-weight: 600;
}
.cancel {
  height: 52px; border-radius: 16px; color: var(--accent); font-weight: 600;
}
`;
