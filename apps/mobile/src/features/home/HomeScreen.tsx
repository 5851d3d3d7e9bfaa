import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../api/queries';
import { Amount, Loaded, Screen } from '../../components';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <Screen title={t('tabs.Home')} onRefresh={home.refetch}>
      <Loaded query={home}>
        {({ loan }) => <Amount variant="amount" cents={loan?.balance_cents ?? 0} />}
      </Loaded>
    </Screen>
  );
}
