:root {
  --canvas-top: #f8f9fd;
  --canvas-bottom: #e8ecf7;
  --surface: #ffffff;
  --muted-surface: #eef1f8;
  --border: #dde2ee;
  --text: #121a30;
  --secondary-text: #4d5873;
  --primary: #2442a8;
  --primary-tint: #e3e9fb;
  --on-primary: #ffffff;
  --danger: #b3261e;
  --danger-tint: #fce9e7;
  --warning: #7a4b00;
  --warning-tint: #fff1d6;
  --success: #17663f;
  --success-tint: #dff3e7;
  --card-shadow: 0 2px 8px rgb(18 26 48 / 6%);
  --title-font: "Source Serif 4", Georgia, serif;
  --body-font: Inter, system-ui, sans-serif;
  --touch-target: 2.75rem;
  --column-width: 42.5rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas-top: #0c1222;
    --canvas-bottom: #141d36;
    --surface: #1b2542;
    --muted-surface: #253152;
    --border: #2f3c60;
    --text: #f1f4fb;
    --secondary-text: #a9b4cf;
    --primary: #a5b8ff;
    --primary-tint: #27356b;
    --on-primary: #0c1222;
    --danger: #ff9c94;
    --danger-tint: #47211f;
    --warning: #ffd186;
    --warning-tint: #40310f;
    --success: #85ddae;
    --success-tint: #153b2a;
    --card-shadow: none;
  }
}

.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.success {
  background: var(--success-tint);
  color: var(--success);
}
