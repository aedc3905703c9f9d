// A page cannot set env(safe-area-inset-*), so these rules adjust the inline styles that use it:
// the hidden element whose padding react-native-safe-area-context reads, and a sheet's height.
const PHONE_INSETS_CSS = `
  :root { --top-inset: 47px; --bottom-inset: 34px; }

  @media (height < 700px) {
    :root { --top-inset: 24px; --bottom-inset: 16px; }
  }

  body > [style*='safe-area-inset'] {
    padding: var(--top-inset) 0 var(--bottom-inset) !important;
  }

  [role='dialog'][style*='safe-area-inset-bottom'] [data-truesheet-measure],
  [role='dialog'] [style*='safe-area-inset-bottom'] {
    border-bottom: var(--bottom-inset) solid transparent !important;
  }
`;

export function applyPhoneInsets(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_INSETS_CSS;
  document.head.append(style);
}
