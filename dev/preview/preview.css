:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--cardBackground);
  color: var(--text);
  font: 14px/20px ZometeenLatin-Medium;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws neither focus rings around inputs nor permanent scroll bars. */
.app input {
  outline: none;
}

.app * {
  scrollbar-width: none;
}

/* react-native-web paints the thumb of an enabled Switch teal; a phone does not. */
.app div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: var(--onPrimary) !important;
}

/* The app extends under the status bar only where a safe-area inset reserves it. */
.app {
  position: fixed;
  inset: max(0px, 20px - env(safe-area-inset-top)) 0 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: max(20px, env(safe-area-inset-top));
  padding: 0 max(16px, env(safe-area-inset-top) * 0.6);
  font: clamp(12px, env(safe-area-inset-top) / 3, 16px) ZometeenLatin-SemiBold;
  pointer-events: none;
}

.status-bar small {
  color: var(--captionText);
  font: 11px ZometeenLatin-Medium;
}

.error-message {
  position: fixed;
  inset: 32px 16px auto;
  padding: 16px;
  border: 1px solid;
  border-radius: 16px;
  background: var(--dangerBackground);
  color: var(--danger);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: var(--screenBackground);
}

.desktop > * {
  height: min(844px, 100% - 56px);
}

.phone {
  width: 390px;
  overflow: hidden;
  border-radius: 44px;
  background: var(--cardBackground);
  box-shadow:
    0 0 0 9px black,
    0 0 0 11px var(--inactive),
    0 24px 64px rgb(0 0 0 / 25%);
}

.phone iframe {
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 20px 0 16px;
  border: 0;
}

.scenarios {
  box-sizing: border-box;
  width: 340px;
  padding: 24px 12px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--cardBackground);
  scrollbar-width: thin;

  h1 {
    margin: 0 12px;
    color: var(--primaryText);
    font: 24px ZometeenLatin-Bold;
  }

  h2 {
    margin: 24px 12px 6px;
    font: 16px ZometeenLatin-Bold;
  }

  p {
    margin: 6px 12px 0;
    color: var(--secondaryText);
  }

  a {
    display: block;
    padding: 8px 12px;
    border-radius: 12px;
    color: inherit;
    text-decoration: none;
  }

  a:hover {
    background: var(--inputBackground);
  }

  a[aria-current='true'] {
    background: var(--primaryBackground);
    color: var(--primaryText);
  }

  small {
    display: block;
    color: var(--captionText);
    font: 13px/18px ZometeenLatin-Regular;
  }
}
