.host {
  display: flex;
  min-height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  box-sizing: border-box;
  background: var(--color-surface-muted);
  color: var(--color-text);
  font: 15px/21px RedditSans-Medium, sans-serif;
}

.host iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 44px;
  background: var(--color-background);
  box-shadow: 0 0 0 8px #0b0f0c, 0 16px 48px rgb(0 0 0 / 25%);
}

.host aside {
  width: 350px;
  min-height: 844px;
}

.host h1 {
  margin: 0 0 10px;
  font: 22px/30px RedditSans-ExtraBold, sans-serif;
}

.host h2 {
  margin: 18px 4px 8px;
  color: var(--color-text-muted);
  font: 12px/16px RedditSans-SemiBold, sans-serif;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.host p,
.host small {
  margin: 6px 4px;
  color: var(--color-text-muted);
  font-size: 13px;
}

.host strong,
.host button {
  font: 15px/21px RedditSans-Bold, sans-serif;
}

.host button {
  border: 0;
  cursor: pointer;
}

.host button:active {
  opacity: 0.7;
}

.controls label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px;
  accent-color: var(--color-primary);
  cursor: pointer;
}

.control-buttons {
  display: flex;
  gap: 8px;
}

.control-buttons button {
  flex: 1;
  height: 44px;
  border-radius: 22px;
  background: var(--color-surface);
  color: var(--color-primary);
}

.control-buttons button:first-child {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.chronometer {
  font-variant-numeric: tabular-nums;
}

.widget {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 10px;
  box-sizing: border-box;
  height: 168px;
  padding: 16px;
  border-radius: 24px;
  background: var(--color-surface);
}

.widget.is-small {
  width: 168px;
}

.widget.is-running {
  background: linear-gradient(135deg, #173f27, #2f6f3f);
  color: #fff;
}

.widget-status {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
}

.widget .chronometer {
  font: 28px/34px RedditSans-ExtraBold, sans-serif;
  font-variant-numeric: tabular-nums;
}

.widget-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 12px;
}

.widget-name {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget-stop {
  display: grid;
  width: 44px;
  height: 44px;
  place-items: center;
  border-radius: 22px;
  background: #fff;
}

.widget-stop::before {
  width: 12px;
  height: 12px;
  border-radius: 2px;
  background: #173f27;
  content: '';
}

.widget-logo {
  width: 30px;
  height: 30px;
  border-radius: 50%;
  background: conic-gradient(
    #e8961e 30%,
    #3b78e0 0 55%,
    #22a38a 0 67%,
    #9163dc 0 80%,
    #e5557c 0
  );
  mask: radial-gradient(transparent 8px, #000 9px);
}

.widget-suggestions {
  display: grid;
  grid-template: 1fr 1fr / minmax(0, 1fr);
  gap: 8px;
}

.widget-suggestions button {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 12px;
  border-radius: 18px;
  background: var(--color-primary-surface);
  color: inherit;
}

.is-running .widget-suggestions button {
  background: rgb(255 255 255 / 14%);
}

.widget-suggestions [aria-hidden] {
  font-size: 22px;
}

.notification {
  display: grid;
  padding: 14px 16px 6px;
  border-radius: 24px;
  background: var(--color-surface);
  overflow-wrap: anywhere;
}

.notification small {
  margin: 0;
}

.notification-actions {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}

.notification-actions button {
  padding: 10px 0;
  background: none;
  color: var(--color-primary);
}

@media (max-width: 819px) {
  .host {
    height: 100vh;
    padding: 0;
  }

  .host iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  .host aside {
    display: none;
  }
}
