/* Each weight is its own font family: Android does not select a loaded font by `font-weight`. */

@utility type-amount {
  font-family: 'Inter_800ExtraBold';
  font-size: 84px;
  line-height: 92px;
  letter-spacing: -3px;
}

@utility type-display {
  font-family: 'Inter_800ExtraBold';
  font-size: 30px;
  line-height: 36px;
  letter-spacing: -0.9px;
}

@utility type-figure {
  font-family: 'Inter_800ExtraBold';
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.6px;
}

@utility type-title {
  font-family: 'Inter_700Bold';
  font-size: 21px;
  line-height: 26px;
  letter-spacing: -0.4px;
}

@utility type-heading {
  font-family: 'Inter_700Bold';
  font-size: 17px;
  line-height: 22px;
  letter-spacing: -0.2px;
}

@utility type-body {
  font-family: 'Inter_500Medium';
  font-size: 15px;
  line-height: 21px;
}

@utility type-label {
  font-family: 'Inter_700Bold';
  font-size: 15px;
  line-height: 20px;
  letter-spacing: -0.1px;
}

@utility type-control {
  font-family: 'Inter_700Bold';
  font-size: 14px;
  line-height: 18px;
  letter-spacing: -0.1px;
}

@utility type-caption {
  font-family: 'Inter_500Medium';
  font-size: 13px;
  line-height: 18px;
}

@utility type-caption-strong {
  font-family: 'Inter_700Bold';
  font-size: 13px;
  line-height: 18px;
}

@utility type-overline {
  font-family: 'Inter_700Bold';
  font-size: 12px;
  line-height: 16px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

/* No line height: on iOS it moves single-line TextInput text off centre. */
@utility type-input {
  font-family: 'Inter_500Medium';
  font-size: 17px;
}
