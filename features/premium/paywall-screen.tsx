import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Logo } from '@/components/logo';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { ManageSubscriptionButton } from '@/features/premium/manage-subscription-button';
import { PaywallLinks } from '@/features/premium/paywall-links';
import { PlanList, PLANS } from '@/features/premium/plan-list';
import { TierComparison } from '@/features/premium/tier-comparison';
import { usePaywall } from '@/features/premium/use-paywall';
import { useAccount } from '@/hooks/use-journal';
import { useServices } from '@/hooks/use-services';
import { useStatus } from '@/hooks/use-session';
import { useWindowSize } from '@/hooks/use-window-size';
import type { ProductId } from '@/services/device/billing';
import { getLocalDateTime } from '@/services/device/clock';
import { formatDate } from '@/utils/date-formats';

const header = <ScreenHeader backIcon="close" backLabel="Close" />;

function Introduction({ title, message }: { title: string; message: string }): ReactElement {
  const { isShort } = useWindowSize();
  return (
    <View style={styles.introduction}>
      {!isShort && <Logo size={64} />}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text color="textMuted" centered>
        {message}
      </Text>
    </View>
  );
}

function Offer(): ReactElement {
  const { isShort } = useWindowSize();
  const isOnline = useStatus((status) => status.isOnline);
  const { products, isBusy, notice, reloadProducts, purchaseProduct, restorePurchase } =
    usePaywall();
  const [selectedId, setSelectedId] = useState<ProductId>('premium_yearly');
  const product = products?.find(({ id }) => id === selectedId) ?? products?.[0];
  const footerNotice = isOnline ? notice : "You're offline. Subscribing needs a connection.";
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {footerNotice && <Banner message={footerNotice} />}
          {products?.length === 0 && (
            <Banner
              icon="storefront-outline"
              message="The store isn't available right now."
              action={{ label: 'Try again', onPress: reloadProducts }}
            />
          )}
          {product && (
            <Button
              label={`Subscribe for ${product.priceText} a ${PLANS[product.id].period}`}
              isLoading={isBusy}
              disabled={!isOnline}
              onPress={() => purchaseProduct(product.id)}
            />
          )}
          <PaywallLinks onRestore={restorePurchase} />
        </>
      }
    >
      <Introduction
        title="Dayleaf Premium"
        message="More room to write. Your journal stays free."
      />
      {/* Both plans are in view without scrolling. */}
      {!isShort && <TierComparison />}
      <PlanList products={products} selectedId={product?.id} onSelect={setSelectedId} />
      {isShort && <TierComparison />}
    </ScrollScreen>
  );
}

export function PaywallScreen(): ReactElement {
  const { clock } = useServices();
  const { tier, premiumUntil } = useAccount();
  if (tier === 'free' || premiumUntil === null) return <Offer />;

  const { date } = getLocalDateTime(clock, new Date(premiumUntil));
  return (
    <ScrollScreen header={header} footer={<ManageSubscriptionButton variant="secondary" />}>
      <Introduction
        title="You have Premium"
        message={`Thank you. It runs until ${formatDate(date, 'dayMonthYear')}, and renews unless you cancel.`}
      />
      <TierComparison />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { alignItems: 'center', gap: spacing.xs } });
