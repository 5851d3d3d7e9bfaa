import type { ReactElement } from 'react';
import brand from '../../../brand.json';
import { LanguageToggle, Screen } from '../../components';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen title={brand.name}>
      <LanguageToggle />
    </Screen>
  );
}
