@theme static {
  --radius-tile: 10px;
  --radius-thumbnail: 14px;
  --radius-notice: 18px;
  --radius-card: 22px;
  --radius-main: 28px;

  /* The main card, the large primary button, the selected segment, and a toast or dragged row. */
  --shadow-card: 0 10px 24px #1b1a1824;
  --shadow-glow: 0 8px 20px #e2542c40;
  --shadow-control: 0 1px 4px #1b1a1824;
  --shadow-raised: 0 12px 28px #00000038;
}
