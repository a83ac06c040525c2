/* The tokens of the app's src/theme, and the base styles. */
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(fonts/Poppins-Regular.ttf);
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(fonts/Poppins-SemiBold.ttf);
}

:root {
  color-scheme: light dark;
  --primary: #2563eb;
  --primary-pressed: #1e40af;
  --on-primary: #ffffff;
  --danger: #b91c1c;
  --header: #2563eb;
  --header-overlay: rgb(255 255 255 / 14%);
  --header-ring: rgb(255 255 255 / 22%);
  --link: #2563eb;
  --page: #f9fafb;
  --card: #ffffff;
  --muted-fill: #f3f4f6;
  --tint: #eff6ff;
  --on-tint: #1e40af;
  --text: #111827;
  --text-secondary: #5f6673;
  --divider: #e5e7eb;
  --field-border: #868e9c;
  --success: #117a39;
  --success-fill: #dcfce7;
  --warning: #8a5805;
  --warning-fill: #fef3c7;
  --error: #b91c1c;
  --error-fill: #fee2e2;
  --avatar-fill-lightness: 91%;
  --avatar-text-lightness: 22%;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #1e293b;
    --link: #7fb0fa;
    --page: #111827;
    --card: #1f2937;
    --muted-fill: #374151;
    --tint: #1e3a5f;
    --on-tint: #bfdbfe;
    --text: #f9fafb;
    --text-secondary: #b4bac5;
    --divider: #374151;
    --success: #4ade80;
    --success-fill: #14532d;
    --warning: #fde68a;
    --warning-fill: #78350f;
    --error: #fecaca;
    --error-fill: #7f1d1d;
    --avatar-fill-lightness: 20%;
    --avatar-text-lightness: 85%;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    0.875rem/1.55 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap: pretty;
}
h1,
h2,
h3,
strong,
th {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.35;
}
h2 {
  font-size: 1rem;
}
small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 400;
}
a {
  color: var(--link);
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
button,
input,
textarea {
  font: inherit;
  color: inherit;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
