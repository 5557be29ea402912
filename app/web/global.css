@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #f0f2f8;
  font-family: 'Inter Variable', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #09111b;
    color: #f5f7fb;
  }
}

#root {
  display: flex;
  flex-direction: column;
}

/* The splash screen, until the app renders. */
#root:empty {
  background: #10233f url('/favicon.svg') center / 72px no-repeat;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8591a3 transparent;
}

input {
  text-overflow: ellipsis;
}

/* A keystroke lays out only a contained input, unless that input is a flex item. */
div[data-input-container] {
  display: block;
}

div[data-input-container] > :is(input, textarea) {
  display: block;
  width: 100%;
}

div[data-input-container] > input {
  contain: size layout;
  contain-intrinsic-height: 1lh;
}

textarea {
  field-sizing: content;
}

/* This blue has a contrast of at least 3:1 against the page, card and header of both schemes. */
:focus-visible {
  outline: 3px solid #4d82f3;
  outline-offset: -2px;
}

/* The white line separates the outline from a blue fill. */
:is(a, button, [role='radio']):focus-visible {
  box-shadow: inset 0 0 0 4px #fff;
}
