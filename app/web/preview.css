@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}

html,
body,
#phone {
  height: 100%;
  margin: 0;
}
#phone {
  display: flex;
  overflow: hidden;
}
#panel {
  display: none;
}
:focus-visible {
  outline: 3px solid theme('colors.ink');
  outline-offset: -3px;
  box-shadow: inset 0 0 0 5px theme('colors.white');
}
[tabindex='-1']:focus-visible {
  outline: none;
  box-shadow: none;
}

@media (min-width: 820px) {
  html {
    display: grid;
    place-items: center;
    background: theme('colors.field');
  }
  /* The body is the phone, and its transform keeps sheets, which attach to it, inside the frame. */
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    transform: translateX(-200px);
    border-radius: 12px;
    box-shadow: 0 0 0 8px theme('colors.ink');
  }
  #phone {
    border-radius: inherit;
  }
  #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    display: flex;
    flex-direction: column;
    gap: 12px;
    width: 360px;
    overflow-y: auto;
    font: 14px/20px Pretendard-Regular;
    color: theme('colors.ink');
  }
}

#panel section {
  padding: 12px 16px;
  border-radius: 12px;
  background: theme('colors.white');
}
#panel h2 {
  margin-bottom: 4px;
  font: 16px/24px Pretendard-Bold;
}
#panel p {
  color: theme('colors.muted');
}
#panel .controls {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin-top: 8px;
}
#panel button,
#panel select {
  min-height: 48px;
  padding: 0 8px;
  border-radius: 8px;
  background: theme('colors.tint');
  color: theme('colors.deep');
  font-family: Pretendard-Medium;
}
#panel button:disabled {
  background: theme('colors.field');
  color: theme('colors.outline');
}
#panel select {
  grid-column: 1 / -1;
  width: 100%;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 48px;
}
#panel .transcript {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 160px;
}
#panel ol {
  overflow-y: auto;
}
#panel li {
  padding: 6px 0;
  border-top: 1px solid theme('colors.hairline');
}
