import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { UiProvider } from '../src';

export function renderUi(element: ReactElement) {
  return render(element, { wrapper: UiProvider });
}
