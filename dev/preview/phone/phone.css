@font-face {
  font-family: 'Inter-Regular';
  src: url('../../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A phone of this width has a short status bar and a home button. */
@media (max-width: 359px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  #home-indicator {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

#status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8%;
}

#status-bar::before {
  content: '9:41';
  font: 14px 'Inter-SemiBold';
}

#status-bar::after {
  content: '';
  width: 22px;
  height: 11px;
  border-radius: 3px;
  background: currentcolor;
}

#home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
