import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { Icon, IconCircle, ListCard, ListRow } from '@/components/ui';
import { useEntitlement } from '@/hooks/queries/billing';
import type { Schemas } from '@/services/api/types';
import { openStoreSubscriptions } from '@/services/billing/stores';

import { SettingsSection } from './SettingsSection';

export function AccountSection({ account }: { account: Schemas['AccountResponse'] }): ReactElement {
  const navigation = useNavigation();
  const subscription = useEntitlement().data?.subscription;
  const isPremium = account.entitlement === 'premium';

  return (
    <SettingsSection title="Account">
      <ListCard>
        <ListRow
          title={isPremium ? 'Premium plan' : 'Free plan'}
          subtitle={account.email ?? undefined}
          leading={<IconCircle icon="person" />}
        />
        {!isPremium && (
          <ListRow
            title="Get Premium"
            titleColor="accent"
            subtitle="Remove the free limits"
            leading={<IconCircle icon="diamond" />}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
        {isPremium && subscription && (
          <ListRow
            title="Manage subscription"
            subtitle={`Paid through ${format(parseISO(subscription.expiresAt), 'MMM d, yyyy')}`}
            leading={<IconCircle icon="diamond" />}
            trailing={<Icon name="open-outline" size={16} color="mutedText" />}
            onPress={() => openStoreSubscriptions(subscription.store)}
          />
        )}
      </ListCard>
    </SettingsSection>
  );
}
