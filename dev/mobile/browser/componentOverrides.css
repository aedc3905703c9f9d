/* HeroUI animates the thumb's `start` offset, which Reanimated applies only on a phone. */
[role='switch'] > .switch__thumb {
  inset-inline: 3px auto !important;
}

[role='switch'][aria-checked='true'] > .switch__thumb {
  inset-inline: auto 3px !important;
}

/* With `hidden`, scrolling a control into view would move the whole sheet. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
