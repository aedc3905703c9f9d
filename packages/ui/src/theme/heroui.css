/* Maps the HeroUI variables that are not tokens themselves onto the tokens. */

@theme {
  --font-normal: 'Inter_500Medium';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_700Bold';
  --font-bold: 'Inter_700Bold';
}

@layer theme {
  :root {
    @variant light {
      --overlay: var(--surface);
      --default: var(--color-inset);
      --default-foreground: var(--foreground);
      --fill: var(--color-inset);
    }

    @variant dark {
      --overlay: var(--surface);
      --default: var(--color-inset);
      --default-foreground: var(--foreground);
      --fill: var(--color-inset);
    }
  }
}
