html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #fff;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* Desktop browsers resolve env(safe-area-inset-*) to 0; these are an iPhone 14's values. */
[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* The status bar. Blending keeps it legible on any screen. */
body::before,
body::after {
  position: fixed;
  top: 17px;
  z-index: 10000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
  text-size-adjust: 100%;
}

body::before {
  content: '9:41' / '';
  left: 28px;
  font: 15px/22px Poppins-SemiBold;
}

body::after {
  content: '\F08BE \F05A9 \F0079' / '';
  right: 24px;
  font: 17px/22px MaterialDesignIcons;
  letter-spacing: 3px;
}

/*
 * Like the system font scale, this multiplies font sizes and line heights, but
 * not icons. Chromium applies it only while it emulates a mobile device.
 */
body {
  text-size-adjust: var(--font-scale);
}

[style*='MaterialDesignIcons'] {
  text-size-adjust: 100%;
}
