:root {
  color-scheme: light dark;
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--color-background);
}

[data-page='app'] body {
  overflow: hidden;
}

[data-page='app'] #root {
  display: flex;
}

/* A phone's scroll indicators take no layout space. */
[data-page='app'] * {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#splash {
  position: fixed;
  inset: 0;
  display: none;
  place-items: center;
  background: var(--color-background);
  color: var(--color-primary);
  font: 28px RedditSans-ExtraBold, sans-serif;
}

[data-page='app'] #splash {
  display: grid;
}

.build-error {
  margin: 0;
  padding: 16px;
  color: var(--color-danger);
  white-space: pre-wrap;
}

.system-banner {
  position: fixed;
  z-index: 100000;
  inset: var(--inset-top) 8px auto;
  padding: 12px 16px;
  border: 1px solid var(--color-border);
  border-radius: 18px;
  background: var(--color-surface);
  box-shadow: 0 6px 20px rgb(0 0 0 / 24%);
  color: var(--color-text);
  font: 15px/21px RedditSans-Medium, sans-serif;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.system-banner small {
  display: block;
  color: var(--color-text-muted);
  font-size: 12px;
}

.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  height: 48px;
  margin-top: 8px;
  padding: 0 14px;
  border: 2px solid var(--color-primary);
  border-radius: 14px;
  outline: none;
  background: var(--color-surface);
  color: var(--color-text);
  font: 18px RedditSans-Bold, sans-serif;
}

.pager {
  display: flex;
  flex: 1 1 auto;
  min-height: 0;
  overflow: auto hidden;
  overscroll-behavior-x: contain;
  scroll-snap-type: x mandatory;
  user-select: none;
}

.pager-page {
  display: grid;
  flex: 0 0 100%;
  grid-template: 100% / 100%;
  overflow: hidden;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

/* A phone draws no focus ring, and the app's fields mark their own focus. */
[data-page='app'] :is(input, textarea) {
  outline: none;
}
