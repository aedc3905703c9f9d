/*
 * Each token is a Tailwind colour (`bg-surface`, `text-sage-text`) and a `ColorToken`.
 * Variables without the `--color-` prefix are HeroUI's, which adds the prefix itself.
 */

@layer theme {
  :root {
    @variant light {
      --background: #ece9e4;
      --surface: #fcfbfa;
      --segment: #fcfbfa;
      --foreground: #1b1a18;
      --muted: #625e57;
      --border: #1b1a1800;
      --separator: #1b1a1814;
      --backdrop: #1b1a1866;
      --accent: #c8421a;
      --accent-foreground: #ffffff;
      --danger: #a8301f;
      --danger-foreground: #ffffff;

      --color-sheet: #ece9e4;
      --color-inset: #dfdcd6;
      --color-outline: #b9b4ab;
      --color-inverse: #1b1a18;
      --color-inverse-foreground: #f4f2ef;
      --color-main: #26241f;
      --color-main-control: #3d3c37;
      --color-accent-text: #ad3813;
      --color-danger-text: #a8301f;
      --color-danger-tint: #fae0da;

      --color-terracotta-text: #ad3813;
      --color-terracotta-tint: #fae5dc;
      --color-ochre-text: #7d5a12;
      --color-ochre-tint: #f6eacb;
      --color-rose-text: #9e2f55;
      --color-rose-tint: #f8e0e7;
      --color-sage-text: #45643a;
      --color-sage-tint: #e0ead6;
      --color-neutral-text: #3d3c37;
      --color-neutral-tint: #dfdcd6;
    }

    @variant dark {
      --background: #171614;
      --surface: #26241f;
      --segment: #55514a;
      --foreground: #f4f2ef;
      --muted: #a9a49b;
      --border: #f4f2ef14;
      --separator: #f4f2ef14;
      --backdrop: #000000a6;
      --accent: #c8421a;
      --accent-foreground: #ffffff;
      --danger: #b93624;
      --danger-foreground: #ffffff;

      --color-sheet: #1d1b18;
      --color-inset: #33302b;
      --color-outline: #625e57;
      --color-inverse: #f4f2ef;
      --color-inverse-foreground: #1b1a18;
      --color-main: #33302b;
      --color-main-control: #494642;
      --color-accent-text: #ff8a63;
      --color-danger-text: #ff8f7d;
      --color-danger-tint: #44221c;

      --color-terracotta-text: #ff8a63;
      --color-terracotta-tint: #43271c;
      --color-ochre-text: #e3bc66;
      --color-ochre-tint: #3b3119;
      --color-rose-text: #f290ae;
      --color-rose-tint: #42222c;
      --color-sage-text: #a3c48f;
      --color-sage-tint: #29341f;
      --color-neutral-text: #dfdcd6;
      --color-neutral-tint: #3d3a34;
    }
  }
}

/* Identical in both themes. `static` keeps the variables that only `useColor` reads. */
@theme static {
  --color-brand: #e2542c;

  --color-main-foreground: #f4f2ef;
  --color-main-muted: #c1beb9;
  --color-main-accent: #ff8a63;
  --color-main-track: #55514a;

  --color-clip: #f1efec;
  --color-clip-muted: #625e57;

  --color-terracotta: #e2542c;
  --color-ochre: #b5841f;
  --color-rose: #c9507a;
  --color-sage: #6a8f55;
  --color-neutral: #8a857c;

  --color-die-terracotta-face: #e2542c;
  --color-die-terracotta-edge: #a93412;
  --color-die-terracotta-pip: #fff7f0;
  --color-die-white-face: #fcfbfa;
  --color-die-white-edge: #c9c3b9;
  --color-die-white-pip: #26241f;
}
