/* Parts that the back office and the public pages share. */
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.secondary-text {
  color: var(--text-secondary);
}
.paragraphs {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
.stack.tight {
  gap: 8px;
}
.row {
  display: flex;
  gap: 12px;
  align-items: center;
}
.row > div {
  min-width: 0;
  overflow-wrap: anywhere;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.centered {
  justify-items: center;
  text-align: center;
}
.card {
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 2px 6px rgb(17 24 39 / 4%);
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  color: var(--on-primary);
  font-size: 1.3125rem;
  font-weight: 600;
}
.brand .icon {
  width: 40px;
  height: 40px;
  padding: 9px;
  border-radius: 50%;
  background: var(--header-overlay);
  box-shadow: 0 0 0 1px var(--header-ring);
}
.ring-pattern {
  background:
    repeating-radial-gradient(
      circle at var(--ring-centre, center),
      transparent 0 70px,
      var(--header-ring) 71px,
      transparent 72px
    ),
    var(--header);
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 4px 20px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.92);
  text-decoration: none;
}
.button:active {
  filter: brightness(0.82);
}
.button.outlined {
  border-color: var(--field-border);
  background: var(--card);
  color: var(--link);
}
.button.plain {
  background: none;
  color: var(--link);
}
.button.danger {
  background: var(--danger);
}
.button.danger:is(.outlined, .plain) {
  background: none;
  color: var(--error);
}
.button.compact {
  min-height: 44px;
  padding: 4px 16px;
  white-space: nowrap;
}

.field {
  display: grid;
  gap: 6px;
  font-weight: 600;
  text-align: start;
}
.field :is(input, textarea) {
  width: 100%;
  min-height: 54px;
  padding: 12px 16px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--card);
  font-size: 1rem;
  font-weight: 400;
  resize: vertical;
}
.field :focus-visible {
  outline-offset: -1px;
}
.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.badge,
.notice {
  background: var(--muted-fill);
  color: var(--text-secondary);
}
.badge {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  padding: 4px 10px;
  border-radius: 14px;
  font-size: 0.75rem;
  font-weight: 400;
}
.badge .icon {
  width: 14px;
  height: 14px;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
  text-align: start;
  overflow-wrap: anywhere;
}
.notice a {
  color: inherit;
  text-decoration: underline;
}
.notice .icon {
  margin-top: 1px;
}
.info {
  background: var(--tint);
  color: var(--on-tint);
}
.success {
  background: var(--success-fill);
  color: var(--success);
}
.warning {
  background: var(--warning-fill);
  color: var(--warning);
}
.error {
  background: var(--error-fill);
  color: var(--error);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 27%;
  font-weight: 600;
  background: hsl(var(--hue) 65% var(--avatar-fill-lightness));
  color: hsl(var(--hue) 70% var(--avatar-text-lightness));
}
.profile .avatar {
  width: 64px;
  height: 64px;
  font-size: 1.3125rem;
}
.hue-0 {
  --hue: 160;
}
.hue-1 {
  --hue: 28;
}
.hue-2 {
  --hue: 265;
}
.hue-3 {
  --hue: 332;
}
.hue-4 {
  --hue: 202;
}
.hue-5 {
  --hue: 54;
}

.rings,
.rings > span {
  display: grid;
  place-items: center;
  border-radius: 50%;
}
.rings {
  width: 132px;
  height: 132px;
  border: 1px dashed var(--link);
}
.rings > span {
  width: 96px;
  height: 96px;
  border: 1px solid var(--link);
  background: var(--tint);
}
.rings .icon {
  width: 52px;
  height: 52px;
  padding: 13px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
}
