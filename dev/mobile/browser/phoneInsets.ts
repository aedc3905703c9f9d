// A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads those values from
// the padding of a hidden element, so these rules override that padding.
const PHONE_INSETS_CSS = `
  body > [style*='safe-area-inset'] { padding: 47px 0 34px !important; }

  @media (height < 700px) {
    body > [style*='safe-area-inset'] { padding: 24px 0 16px !important; }
  }
`;

export function applyPhoneInsets(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_INSETS_CSS;
  document.head.append(style);
}
